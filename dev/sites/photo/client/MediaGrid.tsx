import type { ReactElement } from 'react';
import { createArray } from '../../shared/arrays';
import { Icon } from '../../shared/Icon';
import { Link } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import { isReel, type Media } from '../content';

const COLUMN_COUNT = 3;

interface MediaGridProps {
    items: Media[];
    /** Explore links every tile to `/p/` and previews its reels. A profile links to `/<user>/reel/`. */
    page: 'explore' | 'profile';
}

function Tile({ media, page }: { media: Media; page: MediaGridProps['page'] }): ReactElement {
    const profileUrl = `/${media.user.username}/${isReel(media) ? 'reel' : 'p'}/${media.code}/`;
    return (
        <div>
            <Link href={page === 'explore' ? `/p/${media.code}/` : profileUrl}>
                {page === 'explore' && isReel(media) ? (
                    <SampleVideo pictureUrl={media.display_uri} />
                ) : (
                    <img src={media.display_uri} alt={media.caption.text} />
                )}
                {isReel(media) && <Icon name="clip" label="Clip" />}
            </Link>
        </div>
    );
}

export function MediaGrid({ items, page }: MediaGridProps): ReactElement {
    return (
        <div>
            {createArray(Math.ceil(items.length / COLUMN_COUNT), rowIndex => (
                <div key={rowIndex} className="tile-row">
                    {items.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map(media => (
                        <Tile key={media.code} media={media} page={page} />
                    ))}
                </div>
            ))}
        </div>
    );
}
