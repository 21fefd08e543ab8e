-- Keeps roadmap_items.vote_count equal to the number of votes, also when deleting a profile cascades to them.
CREATE FUNCTION update_vote_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- Locking in id order prevents a deadlock between two statements that each change several items.
	PERFORM FROM roadmap_items WHERE id IN (SELECT item_id FROM changed_votes) ORDER BY id FOR NO KEY UPDATE;

	UPDATE roadmap_items
	SET vote_count = vote_count + CASE TG_OP WHEN 'INSERT' THEN changes.row_count ELSE -changes.row_count END
	FROM (SELECT item_id, count(*) AS row_count FROM changed_votes GROUP BY item_id) AS changes
	WHERE id = changes.item_id;

	RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER votes_after_insert AFTER INSERT ON votes
REFERENCING NEW TABLE AS changed_votes
FOR EACH STATEMENT EXECUTE FUNCTION update_vote_counts();
--> statement-breakpoint
CREATE TRIGGER votes_after_delete AFTER DELETE ON votes
REFERENCING OLD TABLE AS changed_votes
FOR EACH STATEMENT EXECUTE FUNCTION update_vote_counts();
