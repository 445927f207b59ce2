import { expectStatus } from "./apiClient.js";

/** An academy of `owner`'s, which each of `members` has joined. */
export async function makeAcademy(owner, members = [], name = "Pace Academy") {
  const academy = expectStatus(201, await owner.post("/workspaces", { name }));
  for (const member of members) {
    expectStatus(201, await owner.post(`/workspaces/${academy.id}/invites`, { email: member.email }));
    expectStatus(200, await member.post(`/workspaces/${academy.id}/join`));
  }
  return academy;
}
