import type {Bilingual, Language} from '@sanh/common/accounts/models';
import {formatArea, formatDate, formatVnd} from '@sanh/common/rules/format';
import {chargeFor} from '@sanh/common/rules/money';
import {amountInWords} from './amountInWords';
import type {ContractFacts} from './facts';

interface Article {
  title: Bilingual;
  paragraphs: Bilingual[];
  /** Printed as it was typed, after the paragraphs. */
  verbatim?: string;
}

function spelledOut(amount: number, language: Language): string {
  const inWords = {vi: 'bằng chữ', en: 'in words'}[language];
  return `${formatVnd(amount, language)} (${inWords}: ${amountInWords(amount, language)})`;
}

function premises({unitCode, center, areaM2}: ContractFacts): Article {
  return {
    title: {vi: 'Mặt bằng thuê', en: 'The premises'},
    paragraphs: [
      {
        vi: `Bên A cho Bên B thuê mặt bằng ${unitCode} tại ${center.name}, địa chỉ: ${center.address}.`,
        en: `Party A leases to Party B unit ${unitCode} at ${center.name}, ${center.address}.`,
      },
      {
        vi: `Diện tích thuê là ${formatArea(areaM2, 'vi')}.`,
        en: `The leased area is ${formatArea(areaM2, 'en')}.`,
      },
    ],
  };
}

function term({startDate, endDate}: ContractFacts): Article {
  const [first, last] = [formatDate(startDate), formatDate(endDate)];
  return {
    title: {vi: 'Thời hạn thuê', en: 'Term'},
    paragraphs: [
      {
        vi: `Thời hạn thuê tính từ ngày ${first} đến hết ngày ${last}.`,
        en: `The term runs from ${first} to ${last}, both days included. Dates are written day first.`,
      },
      {
        vi: 'Việc gia hạn được hai bên thỏa thuận bằng một hợp đồng mới.',
        en: 'Any renewal is agreed by the parties in a new contract.',
      },
    ],
  };
}

function monthlyCharge(
  name: Bilingual,
  areaM2: number,
  price: number,
): Bilingual {
  const total = chargeFor(areaM2, price);
  return {
    vi: `${name.vi} là ${formatVnd(price, 'vi')}/m²/tháng, tương ứng mỗi tháng ${spelledOut(total, 'vi')}.`,
    en: `${name.en} is ${formatVnd(price, 'en')} per m² per month, which comes to a monthly ${spelledOut(total, 'en')}.`,
  };
}

function charges({
  areaM2,
  baseRentPerM2,
  serviceChargePerM2,
}: ContractFacts): Article {
  return {
    title: {vi: 'Tiền thuê và phí dịch vụ', en: 'Rent and service charge'},
    paragraphs: [
      monthlyCharge({vi: 'Tiền thuê', en: 'The rent'}, areaM2, baseRentPerM2),
      monthlyCharge(
        {vi: 'Phí dịch vụ', en: 'The service charge'},
        areaM2,
        serviceChargePerM2,
      ),
      {
        vi: 'Các khoản trên chưa bao gồm thuế giá trị gia tăng.',
        en: 'These amounts exclude value-added tax.',
      },
    ],
  };
}

function deposit({depositVnd}: ContractFacts): Article {
  return {
    title: {vi: 'Tiền đặt cọc', en: 'Deposit'},
    paragraphs: [
      depositVnd === 0
        ? {vi: 'Bên B không phải đặt cọc.', en: 'Party B pays no deposit.'}
        : {
            vi: `Để bảo đảm thực hiện hợp đồng, Bên B đặt cọc cho Bên A ${spelledOut(depositVnd, 'vi')}.`,
            en: `As security for its performance, Party B deposits with Party A ${spelledOut(depositVnd, 'en')}.`,
          },
    ],
  };
}

const payment: Article = {
  title: {vi: 'Thanh toán', en: 'Payment'},
  paragraphs: [
    {
      vi: 'Bên B thanh toán bằng đồng Việt Nam theo thông báo phí của Bên A, chậm nhất vào ngày đến hạn ghi trên từng thông báo.',
      en: "Party B pays in Vietnamese dong against Party A's fee notices, no later than the due date that each one states.",
    },
  ],
};

const signingMethod: Article = {
  title: {vi: 'Giao kết bằng phương thức điện tử', en: 'Electronic signing'},
  paragraphs: [
    {
      vi: 'Hai bên đồng ý giao kết hợp đồng này trên ứng dụng Sảnh theo phương thức xác nhận điện tử bằng mã OTP, và công nhận xác nhận đó ràng buộc mình như việc ký trên văn bản giấy.',
      en: 'Both parties agree to conclude this contract in the Sảnh app by electronic confirmation with a one-time code (OTP), and accept that this binds them as signing on paper would.',
    },
    {
      vi: 'Mỗi bên cam kết người ký của mình có đủ thẩm quyền. Người ký, thời điểm ký và mã băm SHA-256 của tài liệu được ghi tại trang chứng cứ kèm theo bản đã ký.',
      en: 'Each party warrants that its signer is duly authorised. The evidence page of the signed copy records the signers, the times and the SHA-256 hash of this document.',
    },
  ],
};

function furtherClauses({clauses}: ContractFacts): Article {
  return {
    title: {vi: 'Các điều khoản khác', en: 'Further clauses'},
    paragraphs: [],
    verbatim: clauses,
  };
}

function annexList({annexes}: ContractFacts): Article {
  return {
    title: {vi: 'Phụ lục', en: 'Annexes'},
    paragraphs: [
      {
        vi: 'Các phụ lục sau, nhận diện bằng mã băm SHA-256, là bộ phận không tách rời của hợp đồng.',
        en: 'These annexes, each identified by its SHA-256 hash, are an integral part of the contract.',
      },
    ],
    verbatim: annexes
      .map(({name, sha256}, index) => `(${index + 1}) ${name}\n${sha256}`)
      .join('\n'),
  };
}

const effect: Article = {
  title: {vi: 'Hiệu lực', en: 'Effect'},
  paragraphs: [
    {
      vi: 'Hợp đồng có hiệu lực từ thời điểm bên sau cùng ký điện tử và được điều chỉnh bởi pháp luật Việt Nam.',
      en: 'The contract takes effect when the last party signs electronically, and is governed by the law of Vietnam.',
    },
    {
      vi: 'Hợp đồng được lập bằng tiếng Việt và tiếng Anh. Nếu có khác biệt, bản tiếng Việt được ưu tiên áp dụng.',
      en: 'It is made in Vietnamese and English. Where they differ, the Vietnamese prevails.',
    },
  ],
};

export function articlesOf(facts: ContractFacts): Article[] {
  return [
    premises(facts),
    term(facts),
    charges(facts),
    deposit(facts),
    payment,
    signingMethod,
    ...(facts.clauses ? [furtherClauses(facts)] : []),
    ...(facts.annexes.length > 0 ? [annexList(facts)] : []),
    effect,
  ];
}
