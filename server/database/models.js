import { DataTypes } from "sequelize";

const { ARRAY, BIGINT, BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } =
  DataTypes;

// Sequelize writes into an attribute's definition, so each model needs its own.
const key = (type) => ({ type, primaryKey: true });
const ownId = () => ({ ...key(UUID), defaultValue: DataTypes.UUIDV4 });
const seq = () => ({ type: BIGINT, autoIncrement: true });

// The migrations hold the constraints and defaults, and say what the columns mean.
export function defineModels(sequelize) {
  const define = (name, tableName, attributes) =>
    sequelize.define(name, attributes, { tableName });

  define("User", "users", {
    id: ownId(),
    authId: { type: UUID, defaultValue: DataTypes.UUIDV4 },
    email: TEXT,
    displayName: TEXT,
    avatarColor: TEXT,
    timezone: TEXT,
    notifyAssign: BOOLEAN,
    notifyMonthEnd: BOOLEAN,
    pushToken: TEXT,
    createdAt: DATE,
    deletedAt: DATE,
  });

  define("Session", "sessions", {
    tokenHash: key(TEXT),
    userId: UUID,
    lastUsedAt: DATE,
  });

  define("SignInCode", "sign_in_codes", {
    emailHash: key(TEXT),
    codeHash: TEXT,
    wrongTries: INTEGER,
    expiresAt: DATE,
  });

  define("Space", "spaces", {
    id: key(UUID),
    revision: BIGINT,
    stars: INTEGER,
    completed: INTEGER,
  });

  define("Group", "groups", {
    id: key(UUID),
    name: TEXT,
    emoji: TEXT,
    inviteCode: TEXT,
    timezone: TEXT,
    createdBy: UUID,
    createdAt: DATE,
    firstMonth: TEXT,
    openMonth: TEXT,
    reviewedOn: DATEONLY,
  });

  define("Membership", "memberships", {
    groupId: key(UUID),
    userId: key(UUID),
    role: TEXT,
    active: BOOLEAN,
    joinedAt: DATE,
    joinedMonth: TEXT,
    earlierMonths: ARRAY(TEXT),
    blockedCode: TEXT,
    seq: BIGINT,
  });

  define("Task", "tasks", {
    id: key(UUID),
    groupId: UUID,
    ownerId: UUID,
    assigneeId: UUID,
    title: TEXT,
    notes: TEXT,
    stars: INTEGER,
    dueDate: DATEONLY,
    repeat: TEXT,
    repeatDays: ARRAY(INTEGER),
    rotation: JSONB,
    status: TEXT,
    habitTemplateId: TEXT,
    createdAt: DATE,
    updatedAt: DATE,
    createdOn: DATEONLY,
    scheduledOn: DATEONLY,
    doneOn: DATEONLY,
    handovers: INTEGER,
    recentCompletions: DataTypes.JSON,
    lastDoneOn: DataTypes.JSON,
  });

  define("Completion", "completions", {
    id: key(UUID),
    taskId: UUID,
    userId: UUID,
    groupId: UUID,
    stars: INTEGER,
    occurrenceDate: DATEONLY,
    day: DATEONLY,
    completedAt: DATE,
    undone: BOOLEAN,
    holderId: UUID,
    handovers: INTEGER,
  });

  define("Assignment", "assignments", {
    id: ownId(),
    taskId: UUID,
    byId: UUID,
    toId: UUID,
    reason: TEXT,
    completionId: UUID,
    assignedAt: DATE,
    seq: seq(),
  });

  define("MonthlyPrize", "monthly_prizes", {
    id: ownId(),
    groupId: UUID,
    month: TEXT,
    prize: TEXT,
    goalStars: INTEGER,
    winnerIds: ARRAY(UUID),
    winningStars: INTEGER,
    closedAt: DATE,
  });

  define("Achievement", "achievements", {
    groupId: key(UUID),
    achievementId: key(TEXT),
    seq: seq(),
  });

  define("SeenCelebration", "seen_celebrations", {
    groupId: key(UUID),
    userId: key(UUID),
    key: key(TEXT),
  });

  define("Notice", "notices", {
    id: key(UUID),
    userId: UUID,
    groupId: UUID,
    kind: TEXT,
    reason: TEXT,
    taskId: UUID,
    completionId: UUID,
    month: TEXT,
    personIds: ARRAY(UUID),
    details: JSONB,
    read: BOOLEAN,
    createdAt: DATE,
    seq: seq(),
  });

  const { Group, Notice } = sequelize.models;
  Notice.belongsTo(Group, { as: "group", foreignKey: "groupId" });
}
