'use dom';

import { EditorContent, useEditor, useEditorState } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import type { DOMProps } from 'expo/dom';
import { useEffect, useRef } from 'react';
import { richTextHtml } from '@guestbook/domain/richText/html';
import { safeLink } from '@guestbook/domain/richText/marks';
import { parseRichText } from '@guestbook/domain/richText/parse';
import { editorStyles } from './editorStyles';
import { pastedBullets } from './pastedBullets';
import { Toolbar } from './Toolbar';

interface Props {
  label: string;
  prompt: string;
  html: string;
  onChange(html: string): Promise<void>;
  onFocusChange(focused: boolean): Promise<void>;
  dom?: DOMProps;
}

/** Only what guests' screens can show. */
const extensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    trailingNode: false,
    heading: { levels: [2, 3] },
    link: { openOnClick: false, defaultProtocol: 'https', isAllowedUri: (url) => Boolean(safeLink(url)) },
  }),
];

/** Pasted text is read by the server's own rules, so the host sees what guests will. */
function cleanPaste(html: string): string {
  if (html.includes('data-pm-slice')) return html;
  try {
    return richTextHtml(parseRichText(html));
  } catch {
    // Past those rules' limits, the editor's own reading keeps the words.
    return html;
  }
}

/** Runs in a web view on phones, so its props are plain values and asynchronous functions. */
export default function RichTextEditor({ label, prompt, html, onChange, onFocusChange }: Props) {
  const typedIn = useRef(false);
  const editor = useEditor({
    extensions,
    content: html,
    // Asterisks and underscores in a pasted password are not formatting.
    enablePasteRules: ['link'],
    enableInputRules: ['bulletList', 'orderedList'],
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label, dir: 'auto' },
      transformPastedHTML: cleanPaste,
      handlePaste(view, { clipboardData }) {
        if (!clipboardData || clipboardData.getData('text/html')) return false;
        const list = pastedBullets(clipboardData.getData('text/plain'));
        return list !== undefined && view.pasteHTML(list);
      },
    },
    onUpdate({ editor: changed }) {
      typedIn.current = true;
      void onChange(changed.state.doc.textContent.trim() ? changed.getHTML() : '');
    },
  });
  const blank = useEditorState({ editor, selector: ({ editor: { state } }) => state.doc.content.size <= 2 });

  // A web view that the system restarts begins with its first props, and gets the current ones a moment later.
  const first = useRef(html);
  useEffect(() => {
    if (!typedIn.current && html !== first.current) editor.commands.setContent(html, { emitUpdate: false });
  }, [editor, html]);

  return (
    <div
      className="rich"
      onFocus={() => void onFocusChange(true)}
      onBlur={({ currentTarget, relatedTarget }) => void onFocusChange(currentTarget.contains(relatedTarget))}
    >
      <style>{editorStyles}</style>
      <Toolbar editor={editor} />
      <div className="rich-page">
        {blank && <p className="rich-prompt">{prompt}</p>}
        <EditorContent editor={editor} />
      </div>
    </div>
  );
}
