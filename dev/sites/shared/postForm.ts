/** Uses XHR and `JSON.parse` on `responseText`, as the real photo site does. */
export function postForm<Body>(url: string, fields: Record<string, string>): Promise<Body> {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        request.setRequestHeader('Content-Type', 'application/x-www-form-urlencoded');
        request.onload = () => resolve(JSON.parse(request.responseText));
        request.onerror = () => reject(new Error(`POST ${url} failed`));
        request.send(String(new URLSearchParams(fields)));
    });
}
