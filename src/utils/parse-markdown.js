// This self-contained build omits the HTML encoder tables that the package's main entry imports.
import MarkdownIt from 'markdown-it/browser';

const ENABLED_RULES = ['autolink', 'blockquote', 'emphasis', 'escape', 'heading', 'link', 'list', 'newline'];
const ALLOWED_URL_PATTERN = /^(https:\/\/|tel:)/i;

// The "zero" preset leaves HTML, and any other syntax that is not enabled, as plain text.
const parser = new MarkdownIt('zero').enable(ENABLED_RULES);

parser.validateLink = (url) => ALLOWED_URL_PATTERN.test(url);

function buildTree(tokens) {
  const ancestors = [{ children: [] }];

  for (const { attrs, children, content, nesting, type } of tokens) {
    const node = {
      type: type.replace('_open', ''),
      text: content,
      attributes: Object.fromEntries(attrs ?? []),
      children: buildTree(children ?? []),
    };

    if (nesting === -1) {
      ancestors.pop();
    } else {
      ancestors.at(-1).children.push(node);
    }

    if (nesting === 1) {
      ancestors.push(node);
    }
  }

  return ancestors[0].children;
}

/** Returns a tree of { type, text, attributes, children }. `type` is markdown-it's token type without "_open". */
export const parseMarkdown = (source) => buildTree(parser.parse(source, {}));
