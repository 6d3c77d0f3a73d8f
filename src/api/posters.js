/** @typedef {import("./client").Schemas} Schemas */

export function createPostersApi(client) {
  return {
    /** @type {(request: Schemas["PosterRequest"]) => Promise<Schemas["Poster"]>} */
    generatePoster: (request) => client.post("/posters", request),
    /** @type {(poster: Schemas["Poster"]) => Promise<ArrayBuffer>} */
    downloadPoster: (poster) => client.get(poster.imageUrl, { responseType: "arraybuffer" }),
    /** @type {(posterId: string) => Promise<Schemas["Poster"]>} */
    savePoster: (posterId) => client.post(`/posters/${posterId}/save`),
    /** @type {(posterId: string) => Promise<void>} */
    deletePoster: (posterId) => client.delete(`/posters/${posterId}`),
    /** @type {(offset: number) => Promise<Schemas["Poster"][]>} */
    listSavedPosters: (offset) => client.get("/posters", { params: { offset } }),
    /** @type {(language: string) => Promise<Schemas["ScenePreview"][]>} */
    listScenePreviews: (language) => client.get("/poster-scenes", { params: { language } }),
    /** @type {() => Promise<Schemas["Holiday"][]>} */
    listHolidays: () => client.get("/holidays"),
  };
}
