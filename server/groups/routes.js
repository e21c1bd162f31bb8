import {
  groupChangesInput,
  joinInput,
  newGroupInput,
  parseInput,
  roleInput,
} from "../../rules/inputs.js";
import { networkOf } from "../auth/rateLimits.js";
import { removeMember } from "./departures.js";
import { createGroup, deleteGroup, showGroup, updateGroup } from "./groups.js";
import { joinGroup, previewInvite } from "./invites.js";
import { changeRole } from "./members.js";

export const groupRoutes = {
  "POST /groups": {
    body: newGroupInput,
    status: 201,
    handle: (context, { body }) => createGroup(context, body),
  },
  "GET /invites/:code": {
    handle(context, { request }) {
      const { code } = parseInput(joinInput, request.params);
      return previewInvite(context, code, networkOf(request));
    },
  },
  "POST /groups/join": {
    body: joinInput,
    handle: (context, { body, request }) =>
      joinGroup(context, body.code, networkOf(request)),
  },
  "GET /groups/:id": { handle: (context, { id }) => showGroup(context, id) },
  "PATCH /groups/:id": {
    body: groupChangesInput,
    handle: (context, { id, body }) => updateGroup(context, id, body),
  },
  "DELETE /groups/:id": {
    handle: (context, { id }) => deleteGroup(context, id),
  },
  "PATCH /groups/:id/members/:userId": {
    body: roleInput,
    handle: (context, { id, userId, body }) =>
      changeRole(context, id, userId, body.role),
  },
  "DELETE /groups/:id/members/:userId": {
    handle: (context, { id, userId }) => removeMember(context, id, userId),
  },
};
