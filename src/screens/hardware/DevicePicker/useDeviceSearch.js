import { useEffect, useRef, useState } from "react";

import { useServices } from "../../../hooks/useApp";

/** A Bluetooth search, whose `status` is "idle", "searching" or "finished". */
export function useDeviceSearch() {
  const { bluetooth } = useServices().transports;
  const controllerRef = useRef(null);
  const [search, setSearch] = useState({ status: "idle", devices: [], error: null });
  const stopSearch = () => controllerRef.current?.abort();
  useEffect(() => stopSearch, []);

  function addDevice(device) {
    setSearch((current) => {
      const isListed = current.devices.some(({ address }) => address === device.address);
      return isListed ? current : { ...current, devices: [...current.devices, device] };
    });
  }

  async function startSearch() {
    controllerRef.current = new AbortController();
    setSearch({ status: "searching", devices: [], error: null });
    try {
      await bluetooth.searchDevices(addDevice, controllerRef.current.signal);
      setSearch((current) => ({ ...current, status: "finished" }));
    } catch (error) {
      setSearch({ status: "idle", devices: [], error });
    }
  }

  return { ...search, startSearch, stopSearch };
}
