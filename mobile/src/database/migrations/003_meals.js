export const MEALS = [
    // targets and preferences are the inputs from which the plan was generated.
    `CREATE TABLE meal_plans (
        weekStart TEXT PRIMARY KEY CHECK (weekStart IS date(weekStart)),
        source TEXT NOT NULL CHECK (source IN ('planner', 'template')),
        targets TEXT NOT NULL CHECK (json_valid(targets)),
        preferences TEXT NOT NULL CHECK (json_valid(preferences)),
        unmatchedAllergies TEXT NOT NULL CHECK (json_valid(unmatchedAllergies))
    ) STRICT`,
    // slotIndex distinguishes the snacks of one day.
    `CREATE TABLE planned_meals (
        date TEXT NOT NULL CHECK (date IS date(date)),
        slot TEXT NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
        slotIndex INTEGER NOT NULL CHECK (slotIndex >= 0),
        isEaten INTEGER NOT NULL CHECK (isEaten IN (0, 1)),
        recipe TEXT NOT NULL CHECK (json_valid(recipe)),
        PRIMARY KEY (date, slot, slotIndex)
    ) STRICT`,
    `CREATE TABLE food_entries (
        id TEXT PRIMARY KEY,
        date TEXT NOT NULL CHECK (date IS date(date)),
        createdAt INTEGER NOT NULL,
        title TEXT NOT NULL CHECK (title <> ''),
        kcal INTEGER NOT NULL CHECK (kcal >= 0),
        proteinG REAL NOT NULL CHECK (proteinG >= 0),
        carbG REAL NOT NULL CHECK (carbG >= 0),
        fatG REAL NOT NULL CHECK (fatG >= 0)
    ) STRICT`,
    'CREATE INDEX food_entries_by_date ON food_entries (date, createdAt)',
    // weekGrams is the week's total of the ingredient at the time it was ticked.
    `CREATE TABLE shopping_ticks (
        weekStart TEXT NOT NULL,
        ingredientId TEXT NOT NULL,
        weekGrams INTEGER NOT NULL CHECK (weekGrams > 0),
        PRIMARY KEY (weekStart, ingredientId)
    ) STRICT, WITHOUT ROWID`,
];
