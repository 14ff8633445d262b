import { createContext, use, type ReactNode } from "react";
import type { DeviceServices } from "./DeviceServices";

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({ services, children }: DeviceServicesProviderProps) {
  return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error("useDeviceServices requires a DeviceServicesProvider ancestor");
  return services;
}
