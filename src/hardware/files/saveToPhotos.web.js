// A browser has no photo library, so the image goes to its downloads.
export { shareFile as saveToPhotos } from "./shareFile";
