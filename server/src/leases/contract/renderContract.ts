import type {Bilingual} from '@sanh/common/accounts/models';
import type {SigningParty} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';
import {articlesOf} from './articles';
import type {ContractFacts, Party} from './facts';
import {Sheets} from './Sheets';

export const partyTitles: Record<SigningParty, Bilingual> = {
  executive: {vi: 'BÊN CHO THUÊ (BÊN A)', en: 'THE LESSOR (PARTY A)'},
  tenant: {vi: 'BÊN THUÊ (BÊN B)', en: 'THE LESSEE (PARTY B)'},
};

function writeOpening(sheets: Sheets, {number, date}: ContractFacts): void {
  const centered = {align: 'center', font: 'bold'} as const;
  const [year, month, day] = date.split('-');
  sheets
    .text('CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM', {...centered, size: 12})
    .text('Độc lập - Tự do - Hạnh phúc', {...centered, size: 12})
    .rule(176)
    .gap(4)
    .text('SOCIALIST REPUBLIC OF VIETNAM\nIndependence - Freedom - Happiness', {
      ...centered,
      font: 'italic',
      size: 9,
    })
    .gap(18)
    .both(
      {vi: 'HỢP ĐỒNG THUÊ MẶT BẰNG', en: 'PREMISES LEASE CONTRACT'},
      {...centered, size: 15},
    )
    .text(`Số / No.: ${number}`, {align: 'center'})
    .gap(14)
    .both({
      vi: `Hợp đồng này được lập ngày ${day} tháng ${month} năm ${year} giữa các bên sau:`,
      en: `This contract is made on ${formatDate(date)} between:`,
    });
}

function writeParty(sheets: Sheets, title: Bilingual, party: Party): void {
  const contact = [party.phone, party.email].filter(Boolean).join(' · ');
  sheets
    .heading(title)
    .entry({vi: 'Tên đơn vị', en: 'Legal name'}, party.legalName, {
      font: 'bold',
    })
    .entry({vi: 'Mã số thuế', en: 'Tax code'}, party.taxCode)
    .entry({vi: 'Địa chỉ', en: 'Address'}, party.address)
    .entry(
      {vi: 'Người đại diện', en: 'Represented by'},
      `${party.representative} – ${party.representativeTitle}`,
    );
  if (contact) sheets.entry({vi: 'Liên hệ', en: 'Contact'}, contact);
}

function writeArticles(sheets: Sheets, facts: ContractFacts): void {
  for (const [index, {title, paragraphs, verbatim}] of articlesOf(
    facts,
  ).entries()) {
    const article = index + 1;
    sheets.heading({
      vi: `Điều ${article}. ${title.vi}`,
      en: `Article ${article}. ${title.en}`,
    });
    for (const [place, {vi, en}] of paragraphs.entries()) {
      const label = paragraphs.length > 1 ? `${article}.${place + 1}. ` : '';
      sheets.paragraph({vi: label + vi, en});
    }
    if (verbatim) sheets.text(verbatim).gap(5);
  }
}

function writeSignatureBlock(
  sheets: Sheets,
  {lessor, lessee, signerNames}: ContractFacts,
): void {
  const width = sheets.width / 2 - 8;
  const sides = [
    ['executive', lessor],
    ['tenant', lessee],
  ] as const;
  const names = sides.map(
    ([party, {legalName}]) => `${legalName}\n${signerNames?.[party] ?? ''}`,
  );
  sheets
    .gap(18)
    .keep(110 + Math.max(...names.map(text => sheets.heightOf(text, {width}))))
    .sideBySide(
      sides.map(([party, {legalName}], index) => () => {
        const column = {
          width,
          indent: index * (sheets.width - width),
          align: 'center',
        } as const;
        sheets
          .both(partyTitles[party], {...column, font: 'bold'})
          .gap(14)
          .both(
            {
              vi: '(Ký điện tử bằng mã OTP, xem trang chứng cứ)',
              en: '(Signed by one-time code; see the evidence page)',
            },
            {...column, size: 8.5},
          )
          .gap(14)
          .text(signerNames?.[party] ?? '…………………………', {...column, font: 'bold'})
          .text(legalName, {...column, size: 9});
      }),
    );
}

export function renderContract(facts: ContractFacts): Promise<Buffer> {
  const name = facts.signerNames ? 'Hợp đồng / Contract' : 'DỰ THẢO / DRAFT';
  const sheets = new Sheets(`${name} ${facts.number}`);
  writeOpening(sheets, facts);
  writeParty(sheets, partyTitles.executive, facts.lessor);
  writeParty(sheets, partyTitles.tenant, facts.lessee);
  sheets.gap(8).paragraph({
    vi: 'Hai bên thống nhất ký kết hợp đồng với các điều khoản sau:',
    en: 'The parties agree as follows:',
  });
  writeArticles(sheets, facts);
  writeSignatureBlock(sheets, facts);
  return sheets.finish();
}
