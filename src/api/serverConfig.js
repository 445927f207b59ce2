import { useQuery } from "@tanstack/react-query";
import { api } from "./client";

export const serverConfigQuery = { queryKey: ["config"], queryFn: () => api("/config") };

/** What this server offers: `{ local, providers }`. Undefined until it has answered. */
export const useServerConfig = () => useQuery(serverConfigQuery).data;
