const WEEKDAYS = [1, 2, 3, 4, 5];

const daily = { repeat: "daily", repeatDays: [] };
const monthly = { repeat: "monthly", repeatDays: [] };
const weekly = (...repeatDays) => ({ repeat: "weekly", repeatDays });

// Tasks store these ids, so an id is never renamed or used again.
const BY_THEME = {
  Health: [
    ["drink-water", "💧", "Drink 8 glasses of water", 1, daily],
    ["walk-outside", "🚶", "Get outside for a half-hour walk", 2, daily],
    ["morning-stretch", "🤸", "Stretch before breakfast", 1, daily],
    ["break-a-sweat", "🏃", "Work up a sweat", 3, weekly(1, 3, 5)],
    ["eat-vegetables", "🥦", "Fill half a plate with vegetables", 1, daily],
    ["floss", "🦷", "Floss before bed", 1, daily],
    ["lights-out", "🌙", "Lights out by eleven", 2, daily],
    ["cook-from-scratch", "🍲", "Cook dinner from scratch", 3, weekly(2, 4)],
  ],
  Home: [
    ["make-bed", "🛏️", "Make the bed", 1, daily],
    ["empty-sink", "🍽️", "End the day with an empty sink", 2, daily],
    ["quick-tidy", "🧺", "Put ten things back where they live", 1, daily],
    ["water-plants", "🪴", "Give the plants a drink", 1, weekly(0, 3)],
    ["fresh-sheets", "🧼", "Put on fresh sheets", 2, weekly(0)],
    ["vacuum", "🧹", "Vacuum the floors", 3, weekly(6)],
    ["plan-meals", "🛒", "Plan the week's dinners", 2, weekly(0)],
    ["clear-fridge", "🧊", "Clear out the fridge", 4, monthly],
  ],
  Mind: [
    ["read", "📖", "Read 20 minutes", 2, daily],
    ["sit-quietly", "🧘", "Sit quietly for ten minutes", 2, daily],
    ["good-things", "✍️", "Note three good things about today", 1, daily],
    ["screens-away", "📵", "Put screens away an hour before bed", 2, daily],
    ["practise-language", "🗣️", "Practise a language", 2, weekly(...WEEKDAYS)],
    ["call-someone", "☎️", "Call someone you miss", 2, weekly(0)],
    ["make-something", "🎨", "Spend an hour making something", 3, weekly(6)],
    ["go-somewhere-new", "🧭", "Go somewhere you've never been", 4, monthly],
  ],
  Work: [
    ["top-three", "🎯", "Pick the day's top three", 1, weekly(...WEEKDAYS)],
    [
      "quiet-hour",
      "🎧",
      "Work one hour with alerts off",
      3,
      weekly(...WEEKDAYS),
    ],
    [
      "real-lunch",
      "🥪",
      "Eat lunch away from the desk",
      1,
      weekly(...WEEKDAYS),
    ],
    ["stop-on-time", "⏰", "Stop work on time", 2, weekly(...WEEKDAYS)],
    ["empty-inbox", "📥", "Get to the bottom of the inbox", 2, weekly(5)],
    ["look-back", "🗒️", "Look back over the week", 2, weekly(5)],
    ["thank-colleague", "🙌", "Thank a colleague", 1, weekly(3)],
    ["back-up-files", "💾", "Back up your files", 3, monthly],
  ],
};

export const HABIT_THEMES = Object.keys(BY_THEME);

export const GOOD_HABITS = Object.entries(BY_THEME).flatMap(([theme, habits]) =>
  habits.map(([id, emoji, title, stars, schedule]) => ({
    id,
    theme,
    emoji,
    title,
    stars,
    ...schedule,
  })),
);
