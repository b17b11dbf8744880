import type {Bilingual, Language} from '@sanh/common/accounts/models';

export type CodePurpose = 'signIn' | 'signing' | 'enrolment';

const acts: Record<CodePurpose, Bilingual> = {
  signIn: {vi: 'đăng nhập', en: 'sign in'},
  signing: {vi: 'ký điện tử hợp đồng thuê', en: 'sign a lease'},
  enrolment: {vi: 'bật xác thực hai bước', en: 'set up two-step verification'},
};

/** Names the act, so that nobody is talked into signing with a "sign-in" code. */
export function codeMessage(
  purpose: CodePurpose,
  code: string,
  language: Language,
): {subject: string; text: string} {
  const act = acts[purpose][language];
  return {
    vi: {
      subject: `Mã OTP để ${act} trên Sảnh`,
      text: `Sảnh: ${code} là mã OTP để ${act}, có hiệu lực trong 5 phút. Không cung cấp mã này cho bất kỳ ai.`,
    },
    en: {
      subject: `Your Sảnh code to ${act}`,
      text: `Sảnh: ${code} is your code to ${act}. It is valid for 5 minutes. Never share it.`,
    },
  }[language];
}
