import {
  ArrowRouter,
  Edit,
  EMPTY_TABLES,
  routeScene,
  Scene,
  type ArrowStyle,
  type Link,
  type Operation,
  type Point,
  type Rect,
  type Routes,
  type SceneNode,
} from '@corkloom/core';
import type { Device } from '../../device/device';
import { selectTables } from '../../store/selectors';
import { viewChanged } from '../../store/viewsSlice';
import type { WriteOptions } from '../../sync/Outbox';
import type { Workspace } from '../../sync/Workspace';
import { Animation } from './Animation';
import { Camera } from './Camera';
import { History } from './History';
import { Live } from './Live';
import { Signal } from './Signal';
import { Typing } from './Typing';

/** More than this cannot be routed within a frame, and wait for the drop. */
const MOST_ARROWS_DODGING = 4;

/** `selectMore` is the touch counterpart of holding Shift. */
export type Tool = 'select' | 'selectMore' | 'hand' | 'arrow' | 'section' | 'pen' | 'eraser';

export type Panel =
  | { name: 'search' | 'connect' | 'connections' | 'moveToSection' | 'shortcuts' | 'picker' }
  | { name: 'repoint'; end: 'from' | 'to' }
  | { name: 'replaced'; cardId: string }
  | { name: 'share'; sectionId: string | null }
  /** At a point on the surface. */
  | { name: 'menu'; at: Point };

export type NoticeName =
  | 'tooLong'
  | 'clipboardRefused'
  | 'nothingToPaste'
  | 'locked'
  | 'deletedWhileTyping'
  | 'notLoaded'
  | 'builtOn';

export interface EditorHost {
  projectId: string;
  workspace: Pick<Workspace, 'store' | 'write'>;
  device: Pick<Device, 'clipboard' | 'haptics'>;
  reducedMotion: boolean;
}

export interface CommitOptions extends WriteOptions {
  /** Commits in a row that share a group are one undo step. */
  group?: unknown;
}

/** One open canvas, without its views: what is there, what is selected, and the one way to change it. */
export class Editor {
  readonly picture = new Signal<{ scene: Scene; routes: Routes }>({
    scene: new Scene(EMPTY_TABLES),
    routes: new Map(),
  });
  /** Ids of nodes and of links. */
  readonly selection = new Signal<ReadonlySet<string>>(new Set());
  readonly tool = new Signal<Tool>('select');
  readonly pen = new Signal<{ color: string | null; width: number }>({ color: null, width: 3 });
  readonly panel = new Signal<Panel | null>(null);
  readonly isOutlineOpen = new Signal(false);
  readonly notice = new Signal<{ name: NoticeName } | null>(null);
  /** Files that were pasted or dropped in a browser, for whatever turns them into cards. */
  readonly arrivedFiles = new Signal<{ files: File[]; at?: Point } | null>(null);
  readonly router = new ArrowRouter();
  readonly live = new Live();
  readonly typing = new Typing(this);
  /** Nodes sliding to where an edit has already put them. */
  readonly sliding = new Animation();
  readonly camera: Camera;
  readonly history: History;
  private foldedIds?: string[];

  constructor(readonly host: EditorHost) {
    this.camera = new Camera(host.reducedMotion);
    this.history = new History(
      () => this.scene.tables,
      operations => host.workspace.write(host.projectId, operations),
      () => this.notice.set({ name: 'builtOn' }),
    );
    this.isOutlineOpen.subscribe(() => this.dropUnreachable());
    this.followStore();
  }

  /** Follows the store until the returned function is called. */
  attach(): () => void {
    const unsubscribe = this.host.workspace.store.subscribe(() => this.followStore());
    this.followStore();
    return () => {
      unsubscribe();
      this.sliding.stop();
      this.camera.stop();
      this.camera.settle();
    };
  }

  get scene(): Scene {
    return this.picture.get().scene;
  }

  get routes(): Routes {
    return this.picture.get().routes;
  }

  get selectedNodes(): SceneNode[] {
    return this.scene.nodesOf(this.selection.get());
  }

  get selectedLinks(): Link[] {
    return [...this.selection.get()].flatMap(id => this.scene.links.get(id) ?? []);
  }

  /** The selected node, if nothing else is selected. */
  get soleNode(): SceneNode | undefined {
    return this.selection.get().size === 1 ? this.selectedNodes[0] : undefined;
  }

  /** The selected arrow, if nothing else is selected and it is not several gathered into one. */
  get soleLink(): Link | undefined {
    return this.selection.get().size === 1
      ? this.selectedLinks.find(({ arrows }) => arrows.length === 1)
      : undefined;
  }

  /** The selected nodes that can be moved, without those that another of them carries. */
  get movableNodes(): SceneNode[] {
    return this.scene.outermostOf(
      this.selectedNodes.filter(({ record }) => !record.locked).map(({ id }) => id),
    );
  }

  get arrowStyle(): Partial<ArrowStyle> {
    return this.host.workspace.store.getState().preferences.arrowStyle;
  }

  select(ids: Iterable<string>): void {
    const wanted = new Set(ids);
    const current = this.selection.get();
    const typedId = this.typing.session.get()?.id;
    if (typedId && !wanted.has(typedId)) this.typing.stop();
    if (wanted.size !== current.size || [...wanted].some(id => !current.has(id)))
      this.selection.set(wanted);
  }

  /** Makes one undo step. Gives what `build` gave, or undefined if the edit was refused. */
  edit<Result>(build: (edit: Edit) => Result, options?: CommitOptions): Result | undefined {
    const edit = new Edit(this.scene);
    const result = build(edit);
    return this.commit(edit.operations(), options) ? result : undefined;
  }

  commit(operations: Operation[], { group, ...options }: CommitOptions = {}): boolean {
    if (operations.length === 0) return true;
    this.sliding.stop();
    const result = this.host.workspace.write(this.host.projectId, operations, options);
    if (result.ok) this.history.record(result, group);
    else if (result.refusal.code === 'invalid') this.notice.set({ name: 'tooLong' });
    return result.ok;
  }

  setFolded(sectionIds: string[], isFolded: boolean): void {
    const { scene } = this;
    if (sectionIds.every(id => scene.foldedIds.has(id) === isFolded)) return;
    const others = [...scene.foldedIds].filter(
      id => !sectionIds.includes(id) && scene.nodes.has(id),
    );
    this.host.workspace.store.dispatch(
      viewChanged({
        projectId: this.host.projectId,
        foldedIds: isFolded ? [...others, ...sectionIds] : others,
      }),
    );
  }

  /** Draws arrows as they would run if these nodes were here. */
  previewRoutes(moved: ReadonlyMap<string, Rect>): void {
    this.live.reroute(this.router.preview(moved, MOST_ARROWS_DODGING), this.routes);
  }

  private followStore(): void {
    const state = this.host.workspace.store.getState();
    const tables = selectTables(state, this.host.projectId);
    const foldedIds = state.views[this.host.projectId]?.foldedIds;
    if (tables === this.scene.tables && foldedIds === this.foldedIds) return;
    this.foldedIds = foldedIds;
    const scene = new Scene(tables, new Set(foldedIds), this.scene);
    const routes = scene.isLaidOutAs(this.scene) ? this.routes : routeScene(this.router, scene);
    this.picture.set({ scene, routes });

    const typedId = this.typing.session.get()?.id;
    if (typedId && !scene.nodes.has(typedId) && !scene.links.has(typedId))
      this.notice.set({ name: 'deletedWhileTyping' });
    this.dropUnreachable();
  }

  private dropUnreachable(): void {
    const { scene } = this;
    // The outline also reaches what folding hides.
    const isReachable = (id: string): boolean =>
      scene.links.has(id) ||
      (this.isOutlineOpen.get() ? scene.nodes.has(id) : scene.shownAs(id)?.id === id);
    this.select([...this.selection.get()].filter(isReachable));
  }
}
