import type {
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

type Request = NotificationRequestInput & { identifier: string };
type Response = { notification: { request: Request } };

const SchedulableTriggerInputTypes = { DATE: 'date' };
const AndroidImportance = { NONE: 2, HIGH: 6 };

const freshPhone = () => ({
  pending: new Map<string, Request>(),
  shown: [] as NotificationRequestInput[],
  mostPending: 0,
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the person answers when they are asked. */
  answer: 'granted' as 'granted' | 'denied',
  channelBlocked: false,
  rejects: (_id: string): boolean => false,
  lastResponse: null as Response | null,
  handler: null as NotificationHandler | null,
});

/** The system's side of expo-notifications, as its Swift and Kotlin sources describe it. */
export const phone = freshPhone();

const tapListeners = new Set<(response: Response) => void>();
const arrivalListeners = new Set<() => void>();

function subscribe<Listener>(listeners: Set<Listener>) {
  return (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

function instantOfTrigger({ trigger }: NotificationRequestInput) {
  return trigger && 'date' in trigger ? Number(trigger.date) : undefined;
}

/** Soonest first, each with the UTC time of its trigger. */
export function pendingNotices() {
  return [...phone.pending.values()]
    .map((request) => ({
      id: request.identifier,
      at: new Date(instantOfTrigger(request) ?? NaN).toISOString().slice(0, 16),
      title: request.content.title,
      body: request.content.body,
    }))
    .sort((a, b) => a.at.localeCompare(b.at));
}

export function deliverNotice(id: string) {
  const request = phone.pending.get(id);
  if (!request) throw new Error(`${id} is not pending`);
  phone.pending.delete(id);
  arrivalListeners.forEach((listener) => listener());
  return request;
}

export function tapNotice(request: Request) {
  const response = { notification: { request } };
  phone.lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export const expoNotifications = {
  SchedulableTriggerInputTypes,
  AndroidImportance,
  getAllScheduledNotificationsAsync: jest.fn(async () =>
    // In no useful order, and iOS gives no date back.
    [...phone.pending.values()].reverse().map(({ identifier, content }) => ({
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      trigger: { type: 'timeInterval' },
    })),
  ),
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
    const { identifier = 'unnamed' } = request;
    const instant = instantOfTrigger(request);
    if (phone.rejects(identifier)) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    if (instant === undefined) phone.shown.push(request);
    else if (instant > Date.now()) phone.pending.set(identifier, { ...request, identifier });
    else if (Platform.OS === 'ios') throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    phone.mostPending = Math.max(phone.mostPending, phone.pending.size);
    return identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id: string) => {
    if (phone.rejects(id)) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_CANCEL');
    phone.pending.delete(id);
  }),
  setNotificationChannelAsync: jest.fn(async (id: string, channel: NotificationChannelInput) => ({
    id,
    ...channel,
    importance: phone.channelBlocked ? AndroidImportance.NONE : channel.importance,
  })),
  getPermissionsAsync: jest.fn(async () => ({ status: phone.permission })),
  requestPermissionsAsync: jest.fn(async () => {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return { status: phone.permission };
  }),
  setNotificationHandler: (handler: NotificationHandler) => (phone.handler = handler),
  addNotificationReceivedListener: subscribe(arrivalListeners),
  addNotificationResponseReceivedListener: subscribe(tapListeners),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
};
