import { useQuery } from "@tanstack/react-query";
import { api } from "./client";

/** What this server offers: `{ local, providers }`. Undefined until it has answered. */
export const useServerConfig = () => useQuery({ queryKey: ["config"], queryFn: () => api("/config") }).data;
