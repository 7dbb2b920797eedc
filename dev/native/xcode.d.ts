declare module 'xcode' {
  export interface Reference {
    value: string;
  }

  export interface ProjectObject {
    path?: string;
    children?: Reference[];
    files?: Reference[];
    fileRef?: string;
  }

  interface Project {
    parseSync(): Project;
    getFirstProject(): { firstProject: { mainGroup: string } };
    /** A key that ends in _comment holds a string. */
    hash: {
      project: { objects: Record<string, Record<string, ProjectObject>> };
    };
  }

  export function project(filePath: string): Project;
}
