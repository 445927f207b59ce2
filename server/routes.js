import { profileRoutes } from "./accounts/profileRoutes.js";
import { signInRoutes } from "./accounts/signInRoutes.js";
import { analysisRoutes } from "./analyses/analysisRoutes.js";
import { correctionRoutes } from "./analyses/correctionRoutes.js";
import { mediaRoutes } from "./analyses/mediaRoutes.js";
import { chatRoutes } from "./chat/chatRoutes.js";
import { reportRoutes } from "./reports/reportRoutes.js";
import { statusRoutes } from "./http/statusRoutes.js";
import { sampleRoutes } from "./sample/sampleRoutes.js";
import { uploadRoutes } from "./uploads/uploadRoutes.js";
import { purchaseRoutes } from "./billing/purchaseRoutes.js";
import { deletionRoutes } from "./deletion/deletionRoutes.js";
import { invitationRoutes } from "./workspaces/invitationRoutes.js";
import { workspaceRoutes } from "./workspaces/workspaceRoutes.js";
import { trainingRoutes } from "./training/trainingRoutes.js";

/** Each is a Fastify plugin, `async (app, services)`. A route needs a sign-in unless it has `config: { public: true }`. */
export const ROUTES = [
  statusRoutes,
  signInRoutes,
  profileRoutes,
  analysisRoutes,
  uploadRoutes,
  correctionRoutes,
  mediaRoutes,
  sampleRoutes,
  purchaseRoutes,
  workspaceRoutes,
  invitationRoutes,
  deletionRoutes,
  trainingRoutes,
  reportRoutes,
  chatRoutes,
  // More subjects go above this line.
];
