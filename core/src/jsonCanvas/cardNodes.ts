import isEqual from 'fast-deep-equal';
import type { PortableNode } from '../cards/definition';
import { kindOf, type CardBody } from '../cards/kinds';
import { cardSchema } from '../records/card';
import type { Fields } from '../records/resources';

export function portableNodeOf(card: CardBody): PortableNode {
  const kind = kindOf(card);
  return kind.toNode?.(card.content) ?? { type: 'text', text: kind.toMarkdown(card.content) };
}

function parseBody(kind: unknown, content: unknown): CardBody | undefined {
  const { data } = cardSchema.safeParse({ kind, content });
  return data && ({ kind: data.kind, content: data.content } as CardBody);
}

/** The card that any tool's node becomes. */
export function plainCardOf(node: PortableNode): CardBody {
  if (node.type === 'text') return parseBody('note', { text: node.text }) as CardBody;
  if (node.type === 'link') return parseBody('link', { url: node.url }) as CardBody;
  return parseBody('file', { name: node.file, subpath: node.subpath }) as CardBody;
}

/** Our own kind and content, unless another tool has since changed what the node shows. */
export function ownCardOf(node: PortableNode, extension: Fields): CardBody | undefined {
  const own =
    extension.kind === undefined ? undefined : parseBody(extension.kind, extension.content);
  return own && isEqual(portableNodeOf(own), node) ? own : undefined;
}
