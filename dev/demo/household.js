// `diligence` is the share of their tasks that a person gets round to. Two of them had a week away.
export const PEOPLE = {
  Maya: { email: "maya@example.com", diligence: 0.86, awayMonthsAgo: 1 },
  Sam: { email: "sam@example.com", diligence: 0.82, awayMonthsAgo: 2 },
  Priya: { email: "priya@example.com", diligence: 0.86 },
  Leo: { email: "leo@example.com", diligence: 0.7 },
};

export const DEMO_LOGINS = Object.values(PEOPLE).map(({ email }) => email);

const FLATMATES = Object.keys(PEOPLE);
const daily = { repeat: "daily" };
// Counted from the last day played, so that Today looks the same on any weekday.
const weekly = (...daysFromToday) => ({ repeat: "weekly", daysFromToday });

// Tasks name people in `to` (null is Anyone) and `turns`. The first member is the admin.
export const GROUPS = [
  {
    name: "Maple Street",
    emoji: "🏡",
    members: FLATMATES,
    prizes: [
      { prize: "Breakfast in bed", goalStars: 200 },
      { prize: "A week off the dishes", goalStars: 220 },
      { prize: "Picks every film for a month", goalStars: 280 },
      { prize: "Pizza night, on the house", goalStars: 240 },
    ],
    routines: [
      {
        title: "Feed Biscuit",
        stars: 1,
        ...daily,
        to: "Maya",
        doneToday: true,
        notes: "Half a tin, and fresh water.",
      },
      {
        title: "Empty the dishwasher",
        stars: 2,
        ...daily,
        turns: ["Sam", "Leo", "Priya"],
        doneToday: true,
      },
      { title: "Cook dinner", stars: 4, ...daily, turns: FLATMATES },
      { title: "Take out the recycling", stars: 2, ...weekly(0, 3), to: "Sam" },
      { title: "Water the plants", stars: 2, ...weekly(0, 4), to: "Maya" },
      {
        title: "Clean the bathroom",
        stars: 5,
        ...weekly(2),
        turns: FLATMATES,
        mode: "longestAgo",
      },
      { title: "Do the big shop", stars: 4, ...weekly(3), to: "Priya" },
    ],
    errands: [
      {
        title: "Defrost the freezer",
        stars: 4,
        to: "Leo",
        dueIn: -48,
        done: true,
      },
      {
        title: "Put up the hall shelf",
        stars: 5,
        to: "Sam",
        dueIn: -19,
        done: true,
      },
      {
        title: "Send the meter reading",
        stars: 1,
        to: "Priya",
        dueIn: -5,
        done: true,
      },
      {
        title: "Book the boiler service",
        stars: 3,
        to: "Maya",
        dueIn: -2,
        notes: "The number is on the fridge. Mornings are best.",
      },
      { title: "Fix the squeaky door", stars: 3, to: null },
      { title: "Take Biscuit to the vet", stars: 4, to: "Leo", dueIn: 5 },
    ],
  },
  {
    name: "Allotment",
    emoji: "🌻",
    members: ["Priya", "Maya", "Leo"],
    prizes: [
      null,
      { prize: "First pick of the harvest", goalStars: 40 },
      { prize: "A jar of Leo's chutney", goalStars: 50 },
      { prize: "New gardening gloves", goalStars: 50 },
    ],
    routines: [
      {
        title: "Water the seedlings",
        stars: 2,
        ...weekly(0, 2, 5),
        turns: ["Priya", "Maya", "Leo"],
      },
      { title: "Weed the beds", stars: 3, ...weekly(0), to: "Maya" },
      { title: "Turn the compost", stars: 4, ...weekly(4), to: "Leo" },
    ],
    errands: [
      {
        title: "Mend the shed roof",
        stars: 5,
        to: "Priya",
        dueIn: -26,
        done: true,
      },
      { title: "Order seed potatoes", stars: 2, to: "Maya", dueIn: 3 },
    ],
  },
];

export const PERSONAL_LIST = {
  members: ["Maya"],
  routines: [
    {
      title: "Drink 8 glasses of water",
      stars: 1,
      ...daily,
      habitTemplateId: "drink-water",
    },
    {
      title: "Stretch before breakfast",
      stars: 1,
      ...daily,
      habitTemplateId: "morning-stretch",
      doneToday: true,
    },
    { title: "Read 20 minutes", stars: 2, ...daily, habitTemplateId: "read" },
  ],
  errands: [
    { title: "Call Grandma", stars: 2, dueIn: 0 },
    { title: "Renew my passport", stars: 4, dueIn: 9 },
  ],
};
