import { useServices } from "../../hooks/useApp";
import { useServerQuery } from "../../hooks/useServerQuery";

export function useTeamQuery() {
  const { api } = useServices();
  return useServerQuery({ queryKey: ["team"], queryFn: () => api.staff.getTeam() });
}
