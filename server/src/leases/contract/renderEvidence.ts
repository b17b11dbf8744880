import type {CodeMethod} from '@sanh/common/accounts/models';
import {formatZonedDateTime} from '@sanh/common/rules/format';
import type {FullRound} from '../reading/readRounds';
import type {SignatureRow} from '../tables';
import {partyTitles} from './renderContract';
import {Sheets} from './Sheets';

const methodNames: Record<CodeMethod, string> = {
  totp: 'Ứng dụng xác thực / Authenticator app (TOTP)',
  sms: 'Tin nhắn / Text message (SMS)',
  email: 'Thư điện tử / Email',
};

const SMALL = {size: 8.5};
const LABEL_WIDTH = 150;

type Line = [label: string, value: string | Date | null];

/** Tighter than a contract's entries, so that the evidence fits on one page. */
function writeLines(sheets: Sheets, timeZone: string, lines: Line[]): void {
  for (const [label, value] of lines) {
    const text =
      value instanceof Date
        ? formatZonedDateTime(value, timeZone)
        : (value ?? '—');
    sheets
      .keep(
        sheets.heightOf(text, {...SMALL, width: sheets.width - LABEL_WIDTH}),
      )
      .sideBySide([
        () => sheets.text(label, {...SMALL, font: 'italic'}),
        () => sheets.text(text, {...SMALL, indent: LABEL_WIDTH}),
      ])
      .gap(2);
  }
}

function linesOf(signature: SignatureRow): Line[] {
  return [
    ['Họ tên đã nhập / Typed name', signature.typedName],
    ['Tài khoản / Account', signature.signerName],
    ['Thư điện tử / Email', signature.signerEmail],
    [
      'Mã OTP qua / Code method',
      signature.codeMethod && methodNames[signature.codeMethod],
    ],
    ['Thiết bị / Device', signature.deviceId],
    ['Địa chỉ IP / IP address', signature.ip],
    ['Mở xem lúc / Opened at', signature.viewedAt],
    ['Ký lúc / Signed at', signature.signedAt],
    ['Cam kết / Consent', signature.consentText],
  ];
}

export function renderEvidence(
  number: string,
  {sentAt, documents, signatures}: FullRound,
  timeZone: string,
): Promise<Buffer> {
  const sheets = new Sheets(`Trang chứng cứ / Evidence page ${number}`)
    .both(
      {vi: 'CHỨNG CỨ KÝ ĐIỆN TỬ', en: 'EVIDENCE OF ELECTRONIC SIGNING'},
      {align: 'center', font: 'bold', size: 14},
    )
    .gap(12);
  writeLines(sheets, timeZone, [
    ['Hợp đồng số / Contract no.', number],
    ['Gửi ký lúc / Sent at', sentAt],
  ]);

  sheets
    .gap(4)
    .rule()
    .heading({vi: 'TÀI LIỆU ĐÃ KÝ', en: 'THE SIGNED DOCUMENTS'});
  for (const {kind, name, sha256} of documents) {
    sheets
      .keep(30)
      .text(
        kind === 'annex' ? `Phụ lục / Annex: ${name}` : 'Hợp đồng / Contract',
        {...SMALL, font: 'bold'},
      )
      .text(`SHA-256: ${sha256}`, SMALL)
      .gap(2);
  }

  for (const signature of signatures) {
    sheets.gap(4).keep(200).rule().heading(partyTitles[signature.party]);
    writeLines(sheets, timeZone, linesOf(signature));
  }

  return sheets
    .gap(4)
    .keep(60)
    .rule()
    .gap(8)
    .both(
      {
        vi: 'Hai bên đã xác nhận điện tử bằng mã OTP trên ứng dụng Sảnh. Mã băm được tính trên tệp gốc lúc gửi ký, trước khi thêm trang này.',
        en: 'Both parties confirmed electronically by one-time code in the Sảnh app; this is not a certificate signature. Each hash is that of the original file as it was sent, before this page was added.',
      },
      SMALL,
    )
    .finish();
}
