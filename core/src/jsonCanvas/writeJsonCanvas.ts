import isEqual from 'fast-deep-equal';
import { containsRect } from '../canvas/geometry';
import type { Link, SceneNode } from '../canvas/nodes';
import { Scene } from '../canvas/Scene';
import { writableFields, type Fields } from '../records/resources';
import type { Tables } from '../records/tables';
import { plainCardOf, portableNodeOf } from './cardNodes';
import { colorToFormat } from './format';

/** Left out when there is nothing in it. */
function extension(fields: Fields): Fields | undefined {
  const said = Object.entries(fields).filter(([, value]) => value);
  return said.length > 0 ? Object.fromEntries(said) : undefined;
}

function nodeFor(scene: Scene, node: SceneNode): Fields {
  const { id, color, locked } = node.record;
  // The format knows membership only by containment, so a section must reach round its members.
  const holdsAll = (outer: SceneNode): boolean =>
    scene
      .childrenOf(outer.id)
      .every(member => containsRect(outer.record, member.record) && holdsAll(member));
  const { x, y, w, h } = holdsAll(node) ? node.record : node.extent;
  const [left, top] = [Math.round(x), Math.round(y)];
  const place = {
    x: left,
    y: top,
    width: Math.round(x + w) - left,
    height: Math.round(y + h) - top,
    color: colorToFormat(color),
  };
  if (node.resource === 'sections') {
    return {
      id,
      type: 'group',
      label: node.record.title || undefined,
      ...place,
      corkloom: extension({ locked }),
    };
  }
  const portable = portableNodeOf(node.record);
  const body = { kind: node.record.kind, content: node.record.content };
  return {
    id,
    ...portable,
    ...place,
    corkloom: extension({ locked, ...(isEqual(plainCardOf(portable), body) ? {} : body) }),
  };
}

function edgeFor({
  id,
  from,
  to,
  fromSide,
  toSide,
  heads,
  color,
  label,
  route,
  dash,
}: Link): Fields {
  return {
    id,
    fromNode: from,
    fromSide: fromSide ?? undefined,
    fromEnd: heads === 'start' || heads === 'both' ? 'arrow' : undefined,
    toNode: to,
    toSide: toSide ?? undefined,
    toEnd: heads === 'start' || heads === 'none' ? 'none' : undefined,
    color: colorToFormat(color),
    label: label ?? undefined,
    corkloom: extension({ route: route !== 'curved' && route, dash }),
  };
}

export function writeJsonCanvas(tables: Tables): string {
  const scene = new Scene(tables);
  const strokes = Object.values(tables.strokes).map(stroke => writableFields('strokes', stroke));
  const document = {
    nodes: scene.shown.map(node => nodeFor(scene, node)),
    edges: [...scene.links.values()].map(edgeFor),
    corkloom: extension({ strokes: strokes.length > 0 && strokes }),
  };
  return JSON.stringify(document, null, '\t');
}
