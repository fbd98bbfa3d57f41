// expo-task-manager and expo-background-task.
const tasks = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, work) => tasks.set(name, work);

export const registerTaskAsync = jest.fn(async () => {});

/** The system's turn to run the app's background task. Resolves to its result. */
export const runBackgroundTask = () => [...tasks.values()][0]();

export const definedTasks = () => [...tasks.keys()];
