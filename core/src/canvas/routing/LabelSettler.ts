import { boundsOf, centredOn, inflate, overlaps, type Rect } from '../geometry';
import { LABEL_WIDEST, labelSize } from '../labels';
import { BoxIndex, boxOf, rectOf, type Lookup, type OwnedBox } from './BoxIndex';
import { labelPlace } from './labelling';
import type { Routed } from './Revision';
import type { ArrowRoute, Routes } from './types';

/** Where more labels than this meet, sliding would not part them. */
const MOST_MEETING = 8;

/** A label where its own arrow would put it. */
interface Label {
  route: ArrowRoute;
  text: string;
  box: Rect;
}

export interface Settlement {
  /** The routes whose labels gave way. */
  slid: Routes;
  keep: () => void;
}

const boxAt = ({ labelAt }: ArrowRoute, text: string): Rect => centredOn(labelAt, labelSize(text));

/** Where labels would cover each other, as those of crossing arrows do, the later ids slide along their lines. */
export class LabelSettler {
  slid: Routes = new Map();
  private readonly labels = new Map<string, Label>();
  private readonly index = new BoxIndex();

  /** Works out what follows from these arrows, and from cards coming or going in `disturbed`. */
  settle(
    arrows: ReadonlyMap<string, Routed | undefined>,
    cards: Lookup,
    disturbed: Rect | undefined,
  ): Settlement {
    const changed = this.changesIn(arrows);
    const boxes = new Map<string, OwnedBox[]>();
    changed.forEach((label, id) => boxes.set(id, label ? [boxOf(id, label.box)] : []));
    const labelsIn = this.index.supposing(boxes);
    const labelOf = (id: string): Label | undefined =>
      (changed.has(id) ? changed : this.labels).get(id);
    const mustSlide = (id: string): boolean => {
      const box = labelOf(id)?.box;
      const met = box ? labelsIn(box).filter(other => overlaps(rectOf(other), box)) : [];
      return met.length <= MOST_MEETING && met.some(other => other.id < id);
    };

    const touched = [...changed].flatMap(([id, label]) =>
      [this.labels.get(id), label].flatMap(one => one?.box ?? []),
    );
    const nearIds = new Set(touched.flatMap(labelsIn).map(({ id }) => id));
    let unsettled = boundsOf(disturbed ? [...touched, disturbed] : touched);
    const slid = new Map<string, ArrowRoute>();
    const taken: Rect[] = [];

    for (const id of [...new Set([...this.slid.keys(), ...nearIds])].sort()) {
      const [label, before] = [labelOf(id), this.slid.get(id)];
      const reach = label && inflate(label.route.bounds, LABEL_WIDEST + label.box.h);
      const isDisturbed = !reach || (!!unsettled && overlaps(reach, unsettled));
      let after = isDisturbed ? undefined : before;
      if (isDisturbed && label && mustSlide(id)) {
        const solids = (area: Rect): Rect[] =>
          [...cards(area), ...labelsIn(area).filter(other => other.id !== id)].map(rectOf);
        const near = taken.filter(box => reach && overlaps(box, reach));
        const labelAt = labelPlace(label.route.points, label.text, solids, near);
        const isSame =
          !changed.has(id) && before?.labelAt.x === labelAt.x && before.labelAt.y === labelAt.y;
        after = isSame ? before : { ...label.route, labelAt };
      }
      const box = label && after && boxAt(after, label.text);
      if (after && box) {
        slid.set(id, after);
        taken.push(box);
      }
      if (after === before) continue;
      const vacated = before && boxAt(before, (this.labels.get(id) as Label).text);
      unsettled = boundsOf([unsettled, vacated, box].flatMap(rect => rect ?? []));
    }

    const keep = (): void => {
      changed.forEach((label, id) => (label ? this.labels.set(id, label) : this.labels.delete(id)));
      this.index.replace(boxes);
      this.slid = slid;
    };
    return { slid, keep };
  }

  private changesIn(
    arrows: ReadonlyMap<string, Routed | undefined>,
  ): Map<string, Label | undefined> {
    const changed = new Map<string, Label | undefined>();
    arrows.forEach((arrow, id) => {
      const [route, text, before] = [arrow?.route, arrow?.link.label, this.labels.get(id)];
      const label = route && text ? { route, text, box: boxAt(route, text) } : undefined;
      if (label?.route !== before?.route || label?.text !== before?.text) changed.set(id, label);
    });
    return changed;
  }
}
