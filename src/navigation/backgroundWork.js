import { useUploadQueue } from "../state/uploadQueue";
import { useFreshBalances } from "../state/useFreshBalances";
import { useReceiptResending } from "../state/receipts";
import { useTrainingSync } from "../state/trainingSync";

/** Hooks that run for as long as someone is signed in, whichever screen is open. */
export const BACKGROUND_WORK = [useFreshBalances, useUploadQueue, useReceiptResending, useTrainingSync];
