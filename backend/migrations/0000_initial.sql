CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"district" text,
	"target_tracks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"language" text DEFAULT 'bn' NOT NULL,
	"is_editor" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"user_id" text NOT NULL,
	"change" integer NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"mode" text NOT NULL,
	"ref_id" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"mark_hundredths" integer NOT NULL,
	"negative_hundredths" integer NOT NULL,
	"answers" jsonb NOT NULL,
	CONSTRAINT "attempts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "masteries" (
	"user_id" text NOT NULL,
	"change" integer NOT NULL,
	"id" text NOT NULL,
	"question_id" text NOT NULL,
	"covers" jsonb NOT NULL,
	"undone" boolean NOT NULL,
	CONSTRAINT "masteries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "chapters" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"position" integer NOT NULL,
	"subject_id" text NOT NULL,
	"part" integer,
	"revision" integer DEFAULT 1 NOT NULL,
	"starter_hash" text
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text NOT NULL,
	"version" text NOT NULL,
	"gzipped" "bytea"
);
--> statement-breakpoint
CREATE TABLE "paper_slots" (
	"paper_id" text NOT NULL,
	"position" integer NOT NULL,
	"number" integer NOT NULL,
	"question_id" text,
	"state" text DEFAULT 'scored' NOT NULL,
	CONSTRAINT "paper_slots_paper_id_position_pk" PRIMARY KEY("paper_id","position")
);
--> statement-breakpoint
CREATE TABLE "papers" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"track" text NOT NULL,
	"institution" text NOT NULL,
	"unit" text,
	"year" integer,
	"duration_min" integer NOT NULL,
	"mark_hundredths" integer NOT NULL,
	"negative_hundredths" integer NOT NULL,
	"follows_exam" boolean DEFAULT true NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"starter_hash" text
);
--> statement-breakpoint
CREATE TABLE "subjects" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"position" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"starter_hash" text
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" text PRIMARY KEY NOT NULL,
	"subject_id" text NOT NULL,
	"chapter_id" text,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"title_en" text,
	"body_en" text,
	"removed" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"starter_hash" text
);
--> statement-breakpoint
CREATE TABLE "book_pieces" (
	"file_id" text NOT NULL,
	"start" integer NOT NULL,
	"data" "bytea" NOT NULL,
	"stored_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "book_pieces_file_id_start_pk" PRIMARY KEY("file_id","start")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_en" text NOT NULL,
	"track" text,
	"file_id" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"file_hash" text NOT NULL,
	"version" integer NOT NULL,
	"revision" integer NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"from_starter" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"name" text PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_extras" (
	"import_id" text PRIMARY KEY NOT NULL,
	"extras" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_papers" (
	"import_id" text NOT NULL,
	"paper_id" text NOT NULL,
	"added" jsonb NOT NULL,
	"withheld" integer NOT NULL,
	"is_created" boolean NOT NULL,
	"revision" integer,
	CONSTRAINT "import_papers_import_id_paper_id_pk" PRIMARY KEY("import_id","paper_id")
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"import_id" text NOT NULL,
	"position" integer NOT NULL,
	"question" jsonb NOT NULL,
	"identity" text NOT NULL,
	"outcome" text NOT NULL,
	"is_sound" boolean NOT NULL,
	"has_chapter" boolean NOT NULL,
	"key_styles" jsonb,
	"changes_key" boolean NOT NULL,
	"question_id" text,
	"revision" integer,
	"replaced" jsonb,
	CONSTRAINT "import_rows_import_id_position_pk" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"total" integer DEFAULT 0 NOT NULL,
	"kept" integer DEFAULT 0 NOT NULL,
	"refusal" jsonb,
	"overview" jsonb,
	"plan" jsonb,
	"created_by" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"spent" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "figures" (
	"id" text PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"data" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "formulas" (
	"tex_hash" text PRIMARY KEY NOT NULL,
	"formula" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "glyphs" (
	"id" text PRIMARY KEY NOT NULL,
	"outline" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"chapter_id" text,
	"text" text NOT NULL,
	"options" jsonb NOT NULL,
	"correct_index" integer,
	"explanation" text NOT NULL,
	"detail" text,
	"shortcut" text,
	"en" jsonb,
	"difficulty" text DEFAULT 'medium' NOT NULL,
	"figure_id" text,
	"template_id" text,
	"credit" text,
	"problems" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"owner_id" text,
	"created_by" text,
	"identity" text NOT NULL,
	"gist" text NOT NULL,
	"search_text" text NOT NULL,
	"revision" integer NOT NULL,
	"correction" integer,
	"starter_hash" text,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "problem_reports" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "problem_reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"question_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_sets" (
	"user_id" text NOT NULL,
	"change" integer NOT NULL,
	"id" text PRIMARY KEY NOT NULL,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"user_id" text NOT NULL,
	"change" integer NOT NULL,
	"question_id" text NOT NULL,
	"starred" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookmarks_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "change_counters" (
	"user_id" text PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "held_questions" (
	"user_id" text NOT NULL,
	"question_id" text NOT NULL,
	CONSTRAINT "held_questions_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"tournament_id" text PRIMARY KEY NOT NULL,
	"keys" text NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"epoch" integer DEFAULT 0 NOT NULL,
	"released_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"tournament_id" text NOT NULL,
	"seq" integer NOT NULL,
	"user_id" text,
	"name" text,
	"district" text,
	"choices" text NOT NULL,
	"times" text NOT NULL,
	"score_hundredths" integer NOT NULL,
	"time_taken_ms" integer NOT NULL,
	"submitted_at" bigint NOT NULL,
	"ranked" boolean NOT NULL,
	"disqualified_for" text,
	"delivered" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"user_id" text NOT NULL,
	"tournament_id" text NOT NULL,
	"joined_at" bigint NOT NULL,
	"device_id" text,
	"name" text NOT NULL,
	"district" text,
	"ranked" boolean NOT NULL,
	CONSTRAINT "seats_tournament_id_user_id_pk" PRIMARY KEY("tournament_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tournament_questions" (
	"tournament_id" text NOT NULL,
	"position" integer NOT NULL,
	"question_id" text NOT NULL,
	CONSTRAINT "tournament_questions_tournament_id_position_pk" PRIMARY KEY("tournament_id","position")
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"type" text NOT NULL,
	"tracks" jsonb NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"mark_hundredths" integer NOT NULL,
	"negative_hundredths" integer NOT NULL,
	"split" jsonb NOT NULL,
	"uses_published" boolean NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"notices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unfilled_tournaments" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_en" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"missing" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "masteries" ADD CONSTRAINT "masteries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_slots" ADD CONSTRAINT "paper_slots_paper_id_papers_id_fk" FOREIGN KEY ("paper_id") REFERENCES "public"."papers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_chapter_id_chapters_id_fk" FOREIGN KEY ("chapter_id") REFERENCES "public"."chapters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_extras" ADD CONSTRAINT "import_extras_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_papers" ADD CONSTRAINT "import_papers_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_chapter_id_chapters_id_fk" FOREIGN KEY ("chapter_id") REFERENCES "public"."chapters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_sets" ADD CONSTRAINT "ai_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookmarks" ADD CONSTRAINT "bookmarks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_counters" ADD CONSTRAINT "change_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_questions" ADD CONSTRAINT "held_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_questions" ADD CONSTRAINT "tournament_questions_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_questions" ADD CONSTRAINT "tournament_questions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attempts_user_id_change_index" ON "attempts" USING btree ("user_id","change");--> statement-breakpoint
CREATE INDEX "attempts_user_id_submitted_at_index" ON "attempts" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "masteries_user_id_change_index" ON "masteries" USING btree ("user_id","change");--> statement-breakpoint
CREATE INDEX "paper_slots_question_id_index" ON "paper_slots" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "import_rows_identity_index" ON "import_rows" USING btree ("identity") WHERE "import_rows"."question_id" is not null;--> statement-breakpoint
CREATE INDEX "questions_chapter_id_status_index" ON "questions" USING btree ("chapter_id","status");--> statement-breakpoint
CREATE INDEX "questions_status_updated_at_index" ON "questions" USING btree ("status","updated_at");--> statement-breakpoint
CREATE INDEX "questions_updated_at_id_index" ON "questions" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "questions_identity_index" ON "questions" USING btree ("identity");--> statement-breakpoint
CREATE INDEX "questions_gist_index" ON "questions" USING btree ("gist");--> statement-breakpoint
CREATE INDEX "questions_correction_index" ON "questions" USING btree ("correction") WHERE "questions"."correction" is not null;--> statement-breakpoint
CREATE INDEX "questions_owner_id_index" ON "questions" USING btree ("owner_id") WHERE "questions"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "questions_created_by_index" ON "questions" USING btree ("created_by") WHERE "questions"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "problem_reports_resolved_question_id_index" ON "problem_reports" USING btree ("resolved","question_id");--> statement-breakpoint
CREATE INDEX "problem_reports_question_id_index" ON "problem_reports" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "ai_sets_user_id_change_index" ON "ai_sets" USING btree ("user_id","change");--> statement-breakpoint
CREATE INDEX "bookmarks_user_id_change_index" ON "bookmarks" USING btree ("user_id","change");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_tournament_id_seq_index" ON "entries" USING btree ("tournament_id","seq") WHERE "entries"."seq" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "entries_user_id_tournament_id_index" ON "entries" USING btree ("user_id","tournament_id");--> statement-breakpoint
CREATE INDEX "seats_user_id_index" ON "seats" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tournament_questions_question_id_index" ON "tournament_questions" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "tournaments_start_at_index" ON "tournaments" USING btree ("start_at");