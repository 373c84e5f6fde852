import { decode } from 'html-entities';
import { createContext, useContext } from 'react';
import { webAddress } from '#rules/links';
import { openPage } from '../../lib/links';
import { Span } from '../Text';
import { Formula } from './Formula';

export const SourcesContext = createContext([]);

function Link({ href, children }) {
  if (!webAddress(href)) return children;
  return (
    <Span role="link" tone="cyan" className="underline" onPress={() => openPage(href)}>
      {children}
    </Span>
  );
}

/** `[1]`, or `[1, 2]`, in which each number opens its own source. */
function Citation({ token }) {
  const sources = useContext(SourcesContext);
  return [...token.raw.matchAll(/\D+(\d+)\]?/g)].map(([piece, number], index) => (
    <Link key={index} href={sources[number - 1]?.url}>
      {piece}
    </Link>
  ));
}

function Run({ token }) {
  const inner = token.tokens && <Inline tokens={token.tokens} />;
  switch (token.type) {
    case 'strong':
      return <Span weight="bold">{inner}</Span>;
    case 'em':
      return <Span weight="italic">{inner}</Span>;
    case 'del':
      return <Span className="line-through">{inner}</Span>;
    case 'codespan':
      return (
        <Span weight="mono" tone="amber">
          {token.text}
        </Span>
      );
    case 'link':
      return <Link href={token.href}>{inner}</Link>;
    // Fetching a picture would tell its host whatever a role had put in the address.
    case 'image':
      return <Link href={token.href}>{token.text || token.href}</Link>;
    case 'citation':
      return <Citation token={token} />;
    case 'formula':
      return <Formula tex={token.tex} />;
    case 'br':
      return '\n';
    case 'escape':
      return token.text;
    case 'text':
      return inner ?? decode(token.raw, { scope: 'strict' });
    default:
      return token.raw;
  }
}

export function Inline({ tokens }) {
  return tokens.map((token, index) => <Run key={index} token={token} />);
}
