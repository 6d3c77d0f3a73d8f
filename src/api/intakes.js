import { postFiles } from "./uploads";

/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {import("./schema").paths["/intakes"]["get"]["parameters"]["query"]} IntakeQuery */

export function createIntakesApi(client) {
  return {
    /** @type {(assets: object[], onProgress: (fraction: number) => void) => Promise<Schemas["Intake"]>} */
    recogniseNote: (assets, onProgress) =>
      postFiles(client, "/intakes/recognise", {
        fieldName: "files",
        assets,
        onUploadProgress: (event) => onProgress(event.progress ?? 0),
      }),
    /** @type {(params: IntakeQuery) => Promise<Schemas["IntakeSummary"][]>} */
    listIntakes: (params) => client.get("/intakes", { params }),
    /** @type {(intakeId: string) => Promise<Schemas["Intake"]>} */
    getIntake: (intakeId) => client.get(`/intakes/${intakeId}`),
    /** @type {(intakeId: string) => Promise<Schemas["Intake"]>} */
    retryRecognition: (intakeId) => client.post(`/intakes/${intakeId}/retry`),
    /** @type {(intakeId: string) => Promise<void>} */
    discardIntake: (intakeId) => client.delete(`/intakes/${intakeId}`),
    /** @type {() => Promise<Schemas["PurchaseItem"][]>} */
    listPurchaseItems: () => client.get("/purchase-items"),
    /** @type {(items: Schemas["PurchaseItemChange"][]) => Promise<Schemas["PurchaseItem"][]>} */
    savePurchaseItems: (items) => client.patch("/purchase-items", { items }),
  };
}
