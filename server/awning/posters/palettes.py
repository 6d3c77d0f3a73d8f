from dataclasses import dataclass


@dataclass(frozen=True)
class Palette:
    """`primary` and `ink` are dark; `paper`, `accent` and `tint` are light."""

    primary: str
    ink: str
    paper: str
    accent: str
    tint: str


PALETTES = {
    "tomato": Palette("#D0321B", "#38130F", "#FFF4E0", "#FFCB45", "#FFCDB9"),
    "forest": Palette("#17694A", "#0E2F24", "#FBF5E4", "#F8CE4F", "#C8E4B8"),
    "cobalt": Palette("#2143C7", "#111A4A", "#FFF8EC", "#FFD648", "#C2DEFB"),
    "plum": Palette("#8E2A62", "#33102A", "#FFF2EE", "#FFC069", "#F9C9D5"),
    "teal": Palette("#0B6B75", "#0A2E36", "#FDF6E9", "#FFBE98", "#B9E5DD"),
    "cocoa": Palette("#8F4420", "#2F1A10", "#FCF3E2", "#F6C35B", "#EFD5B0"),
    "crimson": Palette("#B3121B", "#4A070B", "#FFF3DC", "#FFD166", "#FFD9B5"),
    "violet": Palette("#54329B", "#1E1238", "#FFF5E6", "#FFB347", "#DCCDF7"),
}
