import {buffer} from 'node:stream/consumers';
import type {Bilingual} from '@sanh/common/accounts/models';
import PDFDocument from 'pdfkit';
import {printFonts} from '../../platform/printable';

/** In points. Vietnamese documents keep a wider left margin, for binding. */
const MARGINS = {top: 57, bottom: 68, left: 76, right: 52};
const LABEL_WIDTH = 128;
const INK = '#111111';
const SOFT_INK = '#505050';

interface Style {
  font?: keyof typeof printFonts;
  size?: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** From the left margin. */
  indent?: number;
  width?: number;
}

/** Drops what has no ink, and cuts unbreakable runs, which pdfkit wraps in quadratic time. */
function forPrint(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(/[^\S\n]/g, ' ')
    .replace(/( {80}) +/g, '$1')
    .replace(/\S{500}|[^\p{L}\n]{500}/gu, '$&\n');
}

/** A4 pages that set Vietnamese first, with its English beneath in italics. */
export class Sheets {
  private readonly pdf: PDFKit.PDFDocument;
  readonly width: number;

  constructor(private readonly title: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margins: MARGINS,
      bufferPages: true,
      lang: 'vi',
      info: {Title: title, Creator: 'Sảnh'},
    });
    for (const [name, font] of Object.entries(printFonts)) {
      this.pdf.registerFont(name, font);
    }
    this.width = this.pdf.page.width - MARGINS.left - MARGINS.right;
  }

  text(text: string, style: Style = {}): this {
    const {font = 'regular', size = 10, color = INK, align, indent = 0} = style;
    this.pdf
      .font(font)
      .fontSize(size)
      .fillColor(color)
      .text(forPrint(text), MARGINS.left + indent, this.pdf.y, {
        width: style.width ?? this.width - indent,
        align,
        lineGap: size / 6,
      });
    return this;
  }

  both({vi, en}: Bilingual, style: Style = {}): this {
    const size = (style.size ?? 10) * 0.88;
    return this.text(vi, style).text(en, {
      ...style,
      font: 'italic',
      size,
      color: SOFT_INK,
    });
  }

  paragraph(text: Bilingual): this {
    return this.keep(40).both(text).gap(5);
  }

  heading(text: Bilingual): this {
    return this.gap(9).keep(80).both(text, {font: 'bold', size: 10.5}).gap(4);
  }

  /** A label with its value beside it. */
  entry(label: Bilingual, value: string | Bilingual, style: Style = {}): this {
    const beside = {...style, indent: LABEL_WIDTH};
    const {vi, en} = typeof value === 'string' ? {vi: value, en: ''} : value;
    const height = this.heightOf(`${vi}\n${en}\n `, {
      ...style,
      width: this.width - LABEL_WIDTH,
    });
    return this.keep(height)
      .sideBySide([
        () => this.both(label, {size: 9, width: LABEL_WIDTH - 8}),
        () => (en ? this.both({vi, en}, beside) : this.text(vi, beside)),
      ])
      .gap(2);
  }

  /** The most that the text can take, whichever font sets it. */
  heightOf(text: string, {size = 10, width}: Style): number {
    return this.pdf
      .font('bold')
      .fontSize(size)
      .heightOfString(forPrint(text), {width, lineGap: size / 6});
  }

  /** Starts each part at the same height, and goes on below the tallest. */
  sideBySide(parts: (() => unknown)[]): this {
    const top = this.pdf.y;
    const bottoms = parts.map(draw => {
      this.pdf.y = top;
      draw();
      return this.pdf.y;
    });
    this.pdf.y = Math.max(...bottoms);
    return this;
  }

  rule(width = this.width): this {
    const left = MARGINS.left + (this.width - width) / 2;
    const {y} = this.pdf;
    this.pdf
      .moveTo(left, y)
      .lineTo(left + width, y)
      .lineWidth(0.5)
      .stroke(SOFT_INK);
    return this;
  }

  gap(points: number): this {
    this.pdf.y += points;
    return this;
  }

  /** Turns the page unless this much still fits on it. */
  keep(points: number): this {
    if (this.pdf.y + points > this.pdf.page.maxY()) this.pdf.addPage();
    return this;
  }

  /** Puts the title and the page number at the foot of every page. */
  finish(): Promise<Buffer> {
    const {count} = this.pdf.bufferedPageRange();
    const small = {size: 8, color: SOFT_INK};
    for (let index = 0; index < count; index++) {
      const page = this.pdf.switchToPage(index);
      page.margins = {...MARGINS, bottom: 0};
      this.pdf.y = page.height - MARGINS.bottom + 20;
      this.rule()
        .gap(5)
        .sideBySide([
          () => this.text(this.title, small),
          () =>
            this.text(`Trang / Page ${index + 1}/${count}`, {
              ...small,
              align: 'right',
            }),
        ]);
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
