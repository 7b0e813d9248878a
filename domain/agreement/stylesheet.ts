import { html } from './html';

export const PAGE_MARGIN_MM = 20;

/** System fonts only: the print view cannot load assets, and must work offline. */
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: ${String(PAGE_MARGIN_MM)}mm;
    @bottom-center {
      content: counter(page) ' / ' counter(pages);
      font: 8.5pt serif;
    }
  }
  body {
    margin: 0;
    color: #000;
    font:
      10.5pt/1.65 'Times New Roman',
      'Hiragino Mincho ProN',
      'Yu Mincho',
      'Noto Serif CJK JP',
      serif;
    overflow-wrap: anywhere;
    line-break: strict;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    margin-bottom: 8mm;
    font-size: 19pt;
    font-weight: normal;
    text-align: center;
  }
  h1:lang(ja) {
    letter-spacing: 0.1em;
  }
  h2 {
    margin-top: 7mm;
    border-bottom: 0.5pt solid;
    font-size: 12pt;
  }
  h3 {
    margin-top: 4mm;
    font-size: 10.5pt;
  }
  p {
    white-space: pre-wrap;
  }
  section {
    break-inside: avoid;
  }
  table {
    width: calc(100% - 1pt);
    margin-top: 4mm;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    height: 7mm;
    padding: 1mm 3mm;
    border: 0.5pt solid;
    line-height: 1.4;
    text-align: left;
  }
  th {
    font-size: 9pt;
    font-weight: normal;
  }
  th[scope='row'] {
    width: 32mm;
  }
  .columns {
    display: flex;
    gap: 8mm;
  }
  .columns > div {
    flex: 1;
    min-width: 0;
  }
  .closing {
    margin-top: 4mm;
  }
  .handwritten td {
    height: 13mm;
  }
  .seal {
    float: right;
    width: 12mm;
    border: 0.5pt dotted;
    border-radius: 50%;
    font-size: 8pt;
    line-height: 12mm;
    text-align: center;
  }
  .disclaimer {
    margin-top: 4mm;
    font-size: 8.5pt;
  }
  .schedule {
    break-before: page;
  }
</style>`;
