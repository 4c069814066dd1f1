/** Where Firebase deploys a function that names no region. */
export const DEFAULT_FUNCTION_REGION = 'us-central1';

export type FunctionUrlResolver = (region: string, functionName: string) => string;

export function createFunctionUrlResolver(projectId: string): FunctionUrlResolver {
  return (region, functionName) =>
    `https://${region}-${projectId}.cloudfunctions.net/${functionName}`;
}
