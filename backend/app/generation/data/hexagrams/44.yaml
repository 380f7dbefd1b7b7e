number: 44
name: Coming to Meet
stance: caution
picture: A wind moves under the open sky, touching everything in its path and finding the one door that was left ajar.
gentle_theme: meeting something that you did not plan for
situation:
  - It describes the arrival of something unplanned, which looks slight and has more pull than its size suggests.
  - This is a moment of encounter, when a settled arrangement meets something that does not play by its rules.
topics:
  relationship:
    - Between people, this can be a meeting with a strong charge to it. Intensity says little either way about character, which tends to show in how someone takes a request to slow down.
    - In a relationship, it can point to something new that has slipped in, such as an interest, a habit or a person. Its appeal may tell you what had been missing.
  work:
    - At work, this can be a flattering approach or a small favour with a long tail. It may be worth asking what it would look like as a weekly duty before agreeing once.
    - In working life, it often marks an exciting side road that appears just as the main one gets dull. You can learn a good deal from it without handing over your diary.
  decision:
    - In a decision, it asks whether you went looking for this option or it came looking for you. One that arrives with its own urgency can displace criteria that you had good reasons for.
    - When you are choosing, it suggests looking at who would hold the reins afterwards. An easy yes can be the first of a series in which each no gets harder.
  feeling:
    - Inwardly, this can be an urge or a thought that seems to come from nowhere and is unlike you. It can be met with curiosity, since having it commits you to nothing.
    - As a mood, it can be something that got in through a small gap, such as one remark, and now fills the house. Finding where it entered often shrinks it.
  other:
    - In daily life, this can be the thing that was only meant to take five minutes. What is let in as an exception has a way of acquiring its own chair.
    - In practical matters, it often concerns a chance development that was in nobody’s plan. A trial with an end date can let you find out what it is before it settles in.
counsel:
  - The hexagram takes the newcomer’s strength seriously, and advises against turning a striking encounter into a permanent arrangement.
  - The book’s model here is a sovereign who makes their terms known in every direction, so that nothing is settled by default.
unchanging: Some encounters are complete in themselves, and this one may have something to show you without needing a sequel.
relating:
  - Underneath, this may be about something that turned up uninvited and has unsettled your sense of being in charge.
  - In the background there may be an attraction, to a person or an idea, that has had more say than it was given.
reflection:
  - What have you let in lately without quite deciding to?
  - How much room would you give this if you set the terms?
followups:
  insight: Why does this have such a pull on me?
  action: How can I meet something new without being taken over by it?
lines:
  - stance: caution
    image: a bronze brake, and a scrawny pig stamping and straining
    theme: checking an urge while it is small
    meaning:
      - Feeling sorry for a small craving is often how it comes to be fed.
      - The fuss that something makes when first refused is a fair guide to its strength when grown.
    advice: Put one solid obstacle between yourself and the temptation, so that resolve has less to do.
    followup: How can I stop a small temptation from gaining ground with me?
  - stance: hold
    image: a fish kept in its bundle, away from the guests
    theme: handling a delicate matter in a small circle
    meaning:
      - Once a half-formed matter has an audience, you have their reactions to manage as well.
      - Asking someone for help with a thing is different from serving it up as news.
    advice: Before you pass this on, ask whether the listener can help or would only be interested.
    followup: Who really needs to hear about this from me?
  - stance: caution
    image: someone walking haltingly, with the skin gone from their rump
    gentle_image: someone walking at their own slow pace
    theme: heeding what makes you hesitate
    meaning:
      - Staying halfway between chasing a thing and giving it up can rub you raw.
      - The hindrance that you resent may be doing the job that your judgement has not yet taken on.
    advice: Imagine the way suddenly clear, and follow the story as far as the month after.
    followup: How can I make peace with not pursuing what tempts me?
  - stance: caution
    image: someone opening a bundle and finding no fish in it
    gentle_image: someone looking into a bundle
    theme: renewing contact before making any claim
    meaning:
      - It is easy to go on counting something as yours long after you last tended it.
      - The jolt of finding nothing there invites blame, which drives off whatever goodwill was left.
    advice: Get in touch with someone you have overlooked, at a time when you need nothing from them.
    followup: Which connection have I been taking for granted?
  - stance: hold
    image: a melon wrapped in willow, and something falling from the sky
    theme: sheltering what is ripening without prodding it
    meaning:
      - When you are not straining to impress, there is room for things to come to you.
      - What looks like a lucky drop often lands where someone has long been making a place for it.
    advice: Do one thing to protect what you hope for, and then go a few days without checking it.
    followup: How can I look after this without trying to control it?
  - stance: withdraw
    image: someone meeting all comers horns first
    theme: keeping your distance at a known price
    meaning:
      - Bluntness may be what is left when politer refusals have gone unheard, and it is no crime.
      - A guard raised against one intrusion tends to keep out the welcome callers too.
    advice: Take the space you need, and tell one friend that the prickles are not meant for them.
    followup: How can I say no without shutting everyone out?
