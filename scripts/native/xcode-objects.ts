import type { MobileProject } from '@trapezedev/project';
import { createHash } from 'node:crypto';

export type IosProject = NonNullable<MobileProject['ios']>;
type PbxObject = Record<string, unknown>;
type Sections = Record<string, Record<string, PbxObject | string> | undefined>;
interface Reference {
  value: string;
  comment: string;
}

/**
 * Adds files and Swift packages to the Xcode project, or takes them out again.
 * Trapeze knows no packages and gives files random ids; these ids follow from the names, so a run can repeat.
 */
export class XcodeObjects {
  private readonly sections: Sections;

  constructor(project: IosProject) {
    const pbx = project.getPbxProject() as unknown as { hash: { project: { objects: Sections } } };
    this.sections = pbx.hash.project.objects;
  }

  setFile(name: string, type: string, phase: 'Sources' | 'Resources', present = true): void {
    const fields = { lastKnownFileType: type, path: `"${name}"`, sourceTree: '"<group>"' };
    const file = this.set('PBXFileReference', name, fields, present);
    const built = this.set('PBXBuildFile', `${name} in ${phase}`, { fileRef: file.value }, present);
    link(this.find('PBXGroup', 'App'), 'children', file, present);
    link(this.find(`PBX${phase}BuildPhase`), 'files', built, present);
  }

  setPackage(product: string, url: string, minimumVersion: string, present: boolean): void {
    const fields = {
      repositoryURL: `"${url}"`,
      requirement: { kind: 'upToNextMajorVersion', minimumVersion },
    };
    const source = this.set('XCRemoteSwiftPackageReference', `Package of ${product}`, fields, present);
    const use = { package: source.value, productName: product };
    const dependency = this.set('XCSwiftPackageProductDependency', product, use, present);
    const built = this.set(
      'PBXBuildFile',
      `${product} in Frameworks`,
      { productRef: dependency.value },
      present,
    );
    link(this.find('PBXProject'), 'packageReferences', source, present);
    link(this.find('PBXNativeTarget'), 'packageProductDependencies', dependency, present);
    link(this.find('PBXFrameworksBuildPhase'), 'files', built, present);
  }

  /** For the project as well as its target: Capacitor reads whichever comes first. */
  setBuildSettingEverywhere(key: string, value: string): void {
    for (const configuration of Object.values(this.sections.XCBuildConfiguration ?? {})) {
      if (typeof configuration === 'object') (configuration.buildSettings as PbxObject)[key] = value;
    }
  }

  setLanguages(languages: string[]): void {
    this.find('PBXProject').knownRegions = [...new Set(['en', 'Base', ...languages])];
  }

  private set(isa: string, comment: string, fields: PbxObject, present: boolean): Reference {
    const value = createHash('sha1').update(comment).digest('hex').slice(0, 24).toUpperCase();
    const others = Object.entries(this.sections[isa] ?? {}).filter(([key]) => !key.startsWith(value));
    const own = present ? { [value]: { isa, ...fields }, [`${value}_comment`]: comment } : {};
    if (present || this.sections[isa]) this.sections[isa] = { ...Object.fromEntries(others), ...own };
    if (!present && others.length === 0) Reflect.deleteProperty(this.sections, isa);
    return { value, comment };
  }

  private find(isa: string, path?: string): PbxObject {
    const found = Object.values(this.sections[isa] ?? {}).find(
      (it) => typeof it === 'object' && it.path === path,
    );
    if (typeof found !== 'object')
      throw new Error(`The Xcode project has no ${isa}. Remove ios/ and run again.`);
    return found;
  }
}

function link(owner: PbxObject, list: string, reference: Reference, present: boolean): void {
  const others = (owner[list] as Reference[]).filter(({ value }) => value !== reference.value);
  owner[list] = present ? [...others, reference] : others;
}
