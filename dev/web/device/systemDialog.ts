/** A plain dialog in place of one that a phone's system would show. */

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] =>
  Object.assign(document.createElement(tag), properties);

/** Resolves to the button pressed, or to '' when dismissed. */
export const showSystemDialog = (
  title: string,
  text: string,
  buttons: string[],
): Promise<string> =>
  new Promise(resolve => {
    const dialog = element('dialog', { className: 'system', ariaLabel: title });
    dialog.append(
      element('strong', { textContent: title }),
      element('p', { textContent: text }),
      ...buttons.map(label =>
        element('button', {
          textContent: label,
          onclick: () => dialog.close(label),
        }),
      ),
    );
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
