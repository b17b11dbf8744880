import {language} from '@sanh/common/accounts/models';
import {formatVnd} from '@sanh/common/rules/format';
import type {LinkParameters} from '@sanh/server/fees/payments/createPaymentLink';

const wordings = {
  vi: {
    title: 'Cổng thanh toán',
    caution: 'Trang thử nghiệm, không trừ tiền thật',
    invoice: 'Thông báo phí',
    method: 'Phương thức thanh toán',
    methods: {
      bank_transfer: 'Chuyển khoản ngân hàng',
      card: 'Thẻ nội địa hoặc quốc tế',
    },
    confirmed: 'Xác nhận thanh toán',
    failed: 'Thử giao dịch bị từ chối',
    cancelled: 'Hủy và quay lại',
  },
  en: {
    title: 'Payment gateway',
    caution: 'A test page: no real money moves',
    invoice: 'Invoice',
    method: 'Payment method',
    methods: {
      bank_transfer: 'Bank transfer',
      card: 'Domestic or international card',
    },
    confirmed: 'Confirm payment',
    failed: 'Try a declined payment',
    cancelled: 'Cancel and go back',
  },
};

const STYLE = `
  body { margin: 0; font: 15px/1.4 system-ui, sans-serif; color: #16262a; background: #f2f6f6 }
  header { padding: 16px 20px; color: #fff; background: #0b5d63 }
  h1 { margin: 0; font-size: 18px }
  form { display: grid; gap: 12px; padding: 20px }
  strong { display: block; font-size: 26px }
  fieldset { margin: 4px 0 8px; padding: 0; border: 0 }
  label { display: block; margin-top: 8px; padding: 14px; border: 1px solid #c5d3d4; border-radius: 6px; background: #fff }
  input { margin-right: 10px; accent-color: #0b5d63 }
  button { min-height: 48px; border: 0; border-radius: 6px; font: inherit; color: #0b5d63; background: none }
  button[value=confirmed] { font-weight: 600; color: #fff; background: #0b5d63 }`;

/** Takes only a link whose signature holds, so its values are the server's own. */
export function paymentPage(link: LinkParameters): string {
  const lang = language.parse(link.language);
  const words = wordings[lang];
  const methods = Object.entries(words.methods).map(
    ([method, name], at) =>
      `<label><input type="radio" name="method" value="${method}" ${at === 0 ? 'checked' : ''}>${name}</label>`,
  );
  const outcomes = (['confirmed', 'failed', 'cancelled'] as const).map(
    outcome =>
      `<button name="outcome" value="${outcome}">${words[outcome]}</button>`,
  );
  return `<!doctype html>
    <html lang="${lang}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${words.title}</title>
    <style>${STYLE}</style>
    <header><h1>${words.title}</h1>${words.caution}</header>
    <form method="post">
      <div>${words.invoice} ${link.number}<strong>${formatVnd(Number(link.amount), lang)}</strong></div>
      <fieldset><legend>${words.method}</legend>${methods.join('')}</fieldset>
      ${outcomes.join('')}
    </form>`;
}
