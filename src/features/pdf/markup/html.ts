const RESERVED_CHARACTERS = /[&<>"']/g;

// Only the type is exported, so `html` is the one way to create markup.
class Html {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

export type { Html };

/** False, null and undefined print nothing, as in JSX. */
export type HtmlContent =
  Html | string | number | false | null | undefined | readonly HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (content instanceof Html) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return String(content).replace(RESERVED_CHARACTERS, character => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself a result of `html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeContent(values[index])).join(''),
  );
}
