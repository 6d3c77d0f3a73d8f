/** Poster scenes in gallery order. `hasProduct` tells whether the designs show one. */
export const SCENES = {
  campaign: { aspectRatio: 210 / 297, hasProduct: true },
  holiday: { aspectRatio: 210 / 297, hasProduct: false },
  product_intro: { aspectRatio: 4 / 5, hasProduct: true },
  daily_card: { aspectRatio: 1, hasProduct: true },
  sale_showcase: { aspectRatio: 210 / 297, hasProduct: true },
  social_page: { aspectRatio: 9 / 16, hasProduct: true },
  social_cover: { aspectRatio: 1640 / 624, hasProduct: false },
};
