// A stand-in for expo-notifications that keeps the scheduled requests in memory.

const requestsByIdentifier = new Map();
const responseListeners = new Set();
let lastResponse = null;

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date' };

export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();

export async function scheduleNotificationAsync(request) {
  requestsByIdentifier.set(request.identifier, request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  requestsByIdentifier.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  requestsByIdentifier.clear();
}

export async function getAllScheduledNotificationsAsync() {
  return [...requestsByIdentifier.values()];
}

export function getLastNotificationResponse() {
  return lastResponse;
}

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}
