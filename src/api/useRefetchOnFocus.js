import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

/** Fetches a query again each time its screen comes into view, since tabs stay mounted. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
