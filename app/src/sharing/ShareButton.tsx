export function ShareButton(_props: { projectId: string }): null {
  return null;
}
