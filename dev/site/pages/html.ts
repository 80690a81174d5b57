/** Markup in which every interpolated string stays text. */

import { escape } from 'es-toolkit';

export interface Html {
  markup: string;
}

type Content = string | number | Html | Content[];

const markupOf = (content: Content): string => {
  if (Array.isArray(content)) {
    return content.map(markupOf).join('');
  }
  return typeof content === 'object' ? content.markup : escape(String(content));
};

export const html = (
  raw: TemplateStringsArray,
  ...contents: Content[]
): Html => ({
  markup: String.raw({ raw }, ...contents.map(markupOf)),
});

export const page = (title: string, content: Html): string =>
  html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          body {
            max-width: 860px;
            margin: 24px auto;
            padding: 0 16px;
            font: 16px/1.5 system-ui, sans-serif;
            color: #1b1b1b;
            overflow-wrap: break-word;
          }
          h2 {
            margin-top: 32px;
            border-bottom: 2px solid;
            font-size: 20px;
          }
          a {
            color: #0d475c;
          }
          img {
            width: 280px;
            max-width: 100%;
            margin-right: 4px;
          }
          pre {
            font: inherit;
            white-space: pre-wrap;
          }
          form {
            display: flex;
            flex-wrap: wrap;
            align-items: end;
            gap: 8px;
            padding: 8px 0;
            border-bottom: 1px solid #ddd;
          }
          label {
            display: grid;
            font-size: 13px;
          }
          form > span,
          label:has([name='title']) {
            flex: 1 1 240px;
            align-self: center;
          }
          input,
          select,
          button {
            box-sizing: border-box;
            min-height: 44px;
            max-width: 90vw;
            padding: 0 12px;
            border: 1px solid #767676;
            border-radius: 8px;
            background: none;
            font: 15px system-ui, sans-serif;
          }
          input[type='number'] {
            width: 110px;
          }
          button {
            border-color: #0d475c;
            color: #0d475c;
            font-weight: 600;
            cursor: pointer;
          }
          [role='status']:not(:empty) {
            padding: 12px;
            background: #e3f0f4;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
