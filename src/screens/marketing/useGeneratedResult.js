import { useRegister } from "../../hooks/useRegister";
import { useServerQuery } from "../../hooks/useServerQuery";

/**
 * A server query that runs `generate` once per key and visit. A reload after a sync or a
 * reconnect would replace the poster or the plans that the owner is looking at.
 */
export function useGeneratedResult(queryKey, generate) {
  const { data, engine } = useRegister();
  async function queryFn() {
    // The server must know a product or a draft that was saved a moment ago.
    if (data.getState().outbox.length > 0) await engine.requestSync();
    return generate();
  }
  return useServerQuery({ queryKey, queryFn, staleTime: "static", gcTime: 0 });
}
