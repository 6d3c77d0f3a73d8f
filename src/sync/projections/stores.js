export const storeProjections = {
  "store.update": (draft, { payload }) => {
    const store = { ...draft.getStore(), ...payload };
    draft.putRecord("stores", { ...store, isSetUp: Boolean(store.name) });
  },
  "flag.dismiss": (draft, { payload }) => draft.removeRecord("flags", payload.id),
};
