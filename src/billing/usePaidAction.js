import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

/** A mutation that costs an analysis. If nothing can pay, the Store opens, and that is not reported as an `error`. */
export function usePaidAction(mutationFn) {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn,
    onError: ({ status, code }) => status === 402 && navigation.navigate("Store", { reason: code }),
  });
  return { mutate, isPending, error: error?.status === 402 ? null : error };
}
