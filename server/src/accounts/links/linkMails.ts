import {appLink, formatToken, type LinkKind} from '@sanh/common/accounts/links';
import type {Bilingual} from '@sanh/common/accounts/models';
import type {Mail} from '../../platform/delivery/mailer';
import type {UserRow} from '../tables';

interface Wording {
  subject: string;
  opening: string;
  byHand: string;
}

const wordings: Record<LinkKind, Bilingual<Wording>> = {
  invitation: {
    vi: {
      subject: 'Lời mời thiết lập tài khoản Sảnh',
      opening:
        'Ban quản lý mời bạn thiết lập tài khoản Sảnh. Hãy mở liên kết sau trên điện thoại đã cài ứng dụng để đặt mật khẩu và bật xác thực hai bước:',
      byHand: 'Hoặc mở ứng dụng, chọn “Tôi có lời mời” rồi nhập mã:',
    },
    en: {
      subject: 'Set up your Sảnh account',
      opening:
        'Management invites you to set up your Sảnh account. Open this link on a phone that has the app, to choose a password and set up two-step verification:',
      byHand:
        'Or open the app, choose “I have an invitation” and enter this code:',
    },
  },
  reset: {
    vi: {
      subject: 'Đặt lại mật khẩu Sảnh',
      opening:
        'Chúng tôi nhận được yêu cầu đặt lại mật khẩu Sảnh của bạn. Nếu không phải bạn yêu cầu, hãy bỏ qua thư này. Để đặt mật khẩu mới, hãy mở liên kết sau trên điện thoại:',
      byHand:
        'Hoặc mở ứng dụng, chọn “Quên mật khẩu”, “Tôi đã có mã” rồi nhập mã:',
    },
    en: {
      subject: 'Reset your Sảnh password',
      opening:
        'Someone asked to reset your Sảnh password. If it was not you, ignore this mail. To choose a new password, open this link on your phone:',
      byHand:
        'Or open the app, choose “Forgot password”, then “I have a code”, and enter:',
    },
  },
};

function letter(user: UserRow, subject: string, paragraphs: string[]): Mail {
  const greeting = {vi: 'Chào', en: 'Hello'}[user.language];
  return {
    to: user.email,
    subject,
    text: [`${greeting} ${user.displayName},`, ...paragraphs].join('\n\n'),
  };
}

export function linkMail(
  user: UserRow,
  {kind, token, until}: {kind: LinkKind; token: string; until: string},
): Mail {
  const {subject, opening, byHand} = wordings[kind][user.language];
  return letter(user, subject, [
    opening,
    appLink(kind, token),
    byHand,
    formatToken(token),
    {
      vi: `Mã chỉ dùng được một lần và có hiệu lực đến ${until}. Không chuyển tiếp thư này cho người khác.`,
      en: `It works once, until ${until}. Do not forward this mail.`,
    }[user.language],
  ]);
}

/** For a user who asked for a reset and cannot be given one by mail. */
export function noResetMail(user: UserRow): Mail {
  return letter(user, wordings.reset[user.language].subject, [
    {
      vi: 'Bạn nhận mã OTP qua email nên không thể đặt lại mật khẩu cũng qua email. Vui lòng liên hệ ban quản lý để nhận lời mời mới.',
      en: 'Your one-time codes come by email, so your password cannot be reset by email too. Ask management for a new invitation.',
    }[user.language],
  ]);
}
