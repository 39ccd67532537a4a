import { useEditorState, type ChainedCommands, type Editor } from '@tiptap/react';
import { useState, type FormEvent } from 'react';
import { linkFromTyped } from '@guestbook/domain/richText/marks';

interface Tool {
  label: string;
  /** The mark or node that it toggles. */
  name: string;
  /** An SVG path on a 24-point grid: a web view cannot reach the app's icon font. */
  icon: string;
  apply?(chain: ChainedCommands): ChainedCommands;
}

const tools: Tool[] = [
  { label: 'Heading', name: 'heading', icon: 'M6 5v14M18 5v14M6 12h12', apply: (c) => c.toggleHeading({ level: 2 }) },
  {
    label: 'Bold',
    name: 'bold',
    icon: 'M7 12h6a3.5 3.5 0 0 0 0-7H7v14h7a3.5 3.5 0 0 0 0-7',
    apply: (c) => c.toggleBold(),
  },
  { label: 'Italic', name: 'italic', icon: 'M11 5h7M6 19h7M14.5 5l-5 14', apply: (c) => c.toggleItalic() },
  {
    label: 'Bulleted list',
    name: 'bulletList',
    icon: 'M4 6h.5M4 12h.5M4 18h.5M9 6h11M9 12h11M9 18h11',
    apply: (c) => c.toggleBulletList(),
  },
  {
    label: 'Numbered list',
    name: 'orderedList',
    icon: 'M4 5l2-1v6M3.5 15c1-1.5 4-1 3.5 1l-3.5 4h4M11 6h9M11 12h9M11 18h9',
    apply: (c) => c.toggleOrderedList(),
  },
  {
    label: 'Link',
    name: 'link',
    icon: 'M10 7H7a5 5 0 0 0 0 10h3M14 7h3a5 5 0 0 1 0 10h-3M8 12h8',
  },
];

export function Toolbar({ editor }: { editor: Editor }) {
  const [linking, setLinking] = useState(false);
  const active = useEditorState({ editor, selector: () => tools.map(({ name }) => editor.isActive(name)) });
  if (linking) return <LinkBar editor={editor} onDone={() => setLinking(false)} />;
  return (
    // Pressing a button must not take the focus, or the keyboard would close.
    <div className="rich-bar" role="group" aria-label="Formatting" onMouseDown={(event) => event.preventDefault()}>
      {tools.map(({ label, icon, apply }, index) => (
        <button
          key={label}
          type="button"
          title={label}
          aria-label={label}
          aria-pressed={active[index]}
          onClick={() => (apply ? apply(editor.chain().focus()).run() : setLinking(true))}
        >
          <svg viewBox="0 0 24 24" aria-hidden>
            <path d={icon} />
          </svg>
        </button>
      ))}
    </div>
  );
}

/** Links the selection, or adds the address as its own text. An empty address removes the link. */
function LinkBar({ editor, onDone }: { editor: Editor; onDone(): void }) {
  const [typed, setTyped] = useState(String(editor.getAttributes('link').href ?? ''));
  const [wrong, setWrong] = useState(false);

  function finish(event: FormEvent) {
    event.preventDefault();
    const text = typed.trim();
    const href = linkFromTyped(text);
    if (text && !href) return setWrong(true);
    const chain = editor.chain().focus().extendMarkRange('link');
    if (!href) chain.unsetLink();
    else if (editor.isActive('link') || !editor.state.selection.empty) chain.setLink({ href });
    else chain.insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] }).unsetMark('link');
    chain.run();
    onDone();
  }

  return (
    <>
      <form className="rich-bar" onSubmit={finish}>
        <input
          aria-label="Link address"
          placeholder="Website, email or phone"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect="off"
          autoFocus
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <button>Done</button>
      </form>
      {wrong && (
        <p className="rich-wrong" role="alert">
          Enter a website, an email address or a phone number.
        </p>
      )}
    </>
  );
}
