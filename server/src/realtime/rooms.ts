export const rooms = {
  project: (projectId: string): string => `project:${projectId}`,
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
};
