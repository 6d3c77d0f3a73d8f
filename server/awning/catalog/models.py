from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base, Money


class CatalogItem(Base):
    """Shared by all stores. An integer GTIN keeps the index at 8 bytes a key."""

    __tablename__ = "catalog_items"

    gtin: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    name: Mapped[str]
    brand: Mapped[str]
    spec: Mapped[str]
    source: Mapped[str]


class CatalogPrice(Base):
    __tablename__ = "catalog_prices"

    gtin: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    ref_price: Mapped[Money]
    source: Mapped[str]
