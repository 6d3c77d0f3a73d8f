import { useServices } from "../../../hooks/useApp";
import { useServerQuery } from "../../../hooks/useServerQuery";

const POLL_INTERVAL_MS = 500;

/** Reads one intake, and polls it while the server is recognising its note. */
export function useIntakeQuery(intakeId) {
  const { api } = useServices();
  return useServerQuery({
    queryKey: ["intake", intakeId],
    queryFn: () => api.intakes.getIntake(intakeId),
    refetchInterval: ({ state }) => state.data?.status === "recognising" && POLL_INTERVAL_MS,
  });
}
