import type { WidgetSize } from './constants';

/** Only Android lets an app add its widget. See the `.android.ts` variant. */
export const pinWidget: ((size: WidgetSize) => Promise<boolean>) | undefined = undefined;
