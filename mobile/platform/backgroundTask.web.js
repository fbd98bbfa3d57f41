// A closed page runs nothing, and an open one never stops syncing.

export function defineBackgroundTask() {}

export async function scheduleBackgroundTask() {}

export async function runBackgroundTaskNow() {}

export async function setBackgroundAlarm() {}
