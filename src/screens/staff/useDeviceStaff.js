import { useSessionState } from "../../hooks/useApp";
import { useCollection, useRegister } from "../../hooks/useRegister";

/** Returns the active staff members who have signed in on this device. */
export function useDeviceStaff() {
  const { staffIds } = useSessionState(useRegister().getSession);
  const staffMembers = useCollection("staffMembers");
  return staffIds.map((id) => staffMembers.get(id)).filter((staff) => staff?.active);
}
