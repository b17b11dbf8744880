import {amountOwed} from '@sanh/common/fees/balance';
import type {IsoDate} from '@sanh/common/rules/dates';
import {formatDate, formatVnd} from '@sanh/common/rules/format';
import type {NotificationText} from '../../inbox/notifications/notify';
import {invoiceNumber, type NamedInvoiceRow} from './presentInvoice';
import {statusOn} from './status';

/** Names the date and not the days left, since it may be sent or read late. */
export function reminderText(
  invoice: NamedInvoiceRow,
  day: IsoDate,
): NotificationText {
  const overdue = statusOn(day, invoice) === 'overdue';
  const number = invoiceNumber(invoice.serial);
  const month = formatDate(invoice.period);
  const due = formatDate(invoice.dueDate);
  const place = `${invoice.unitCode}, ${invoice.centerName}`;
  const owed = amountOwed(invoice);
  return {
    vi: {
      title: overdue
        ? `Phí tháng ${month} đã quá hạn`
        : `Phí tháng ${month} đến hạn ngày ${due}`,
      body: `Thông báo phí ${number} của mặt bằng ${place} còn ${formatVnd(owed, 'vi')} chưa thanh toán. Hạn thanh toán: ${due}.`,
    },
    en: {
      title: overdue
        ? `Fees for ${month} are overdue`
        : `Fees for ${month} are due on ${due}`,
      body: `Invoice ${number} for unit ${place} has ${formatVnd(owed, 'en')} left to pay. Due date: ${due}.`,
    },
  };
}
