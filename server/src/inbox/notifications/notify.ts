import type {Bilingual, NotificationTopic} from '@sanh/common/accounts/models';
import type {
  PersonalNotification,
  RecordLink,
} from '@sanh/common/inbox/notification';
import {excerpt} from '@sanh/common/rules/text';
import type {Transaction} from '../../platform/database/transaction';
import {queueDelivery} from '../../platform/delivery/deliveries';
import {announce, broadcast} from '../../platform/liveEvents';
import {findRecipients, type Recipients} from './recipients';
import {notifications} from './tables';

export type NotificationText = Bilingual<{title: string; body: string}>;

interface NewNotification {
  topic: NotificationTopic;
  link: RecordLink;
  text: NotificationText;
  /** No user gets two notifications with the same key, even from parallel runs. */
  onceKey?: string;
}

/** Keeps a live event within the size of a PostgreSQL notification. */
const LIVE_EXCERPT = 300;

const mailFooter: Bilingual = {
  vi: 'Mở ứng dụng Sảnh để xem chi tiết.',
  en: 'Open the Sảnh app for the details.',
};

function liveCopy(
  row: typeof notifications.$inferSelect,
): PersonalNotification {
  return {
    id: row.id,
    topic: row.topic,
    link: row.link,
    titleVi: excerpt(row.titleVi, LIVE_EXCERPT),
    titleEn: excerpt(row.titleEn, LIVE_EXCERPT),
    bodyVi: excerpt(row.bodyVi, LIVE_EXCERPT),
    bodyEn: excerpt(row.bodyEn, LIVE_EXCERPT),
    createdAt: row.createdAt.toISOString(),
    read: row.read,
  };
}

/**
 * Lists a notification in each recipient's Inbox and, unless they muted its
 * topic, e-mails it and shows it in their open app. Whoever acted is left out.
 */
export async function notify(
  tx: Transaction,
  to: Recipients | Recipients[],
  {text, ...notification}: NewNotification,
): Promise<void> {
  for (const user of await findRecipients(tx, [to].flat())) {
    if (user.id === tx.viewer?.id) continue;
    const [row] = await tx.db
      .insert(notifications)
      .values({
        ...notification,
        userId: user.id,
        titleVi: text.vi.title,
        titleEn: text.en.title,
        bodyVi: text.vi.body,
        bodyEn: text.en.body,
        createdAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) continue;

    const audience = {onlyUserId: user.id};
    await announce(tx, 'notifications', audience);
    if (user.mutedTopics.includes(row.topic)) continue;

    const {title, body} = text[user.language];
    await queueDelivery(tx, {
      channel: 'email',
      to: user.email,
      subject: title,
      text: `${body}\n\n${mailFooter[user.language]}`,
    });
    await broadcast(tx, {
      audience,
      event: {type: 'notified', notification: liveCopy(row)},
    });
  }
}
