import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {loadDraft, NEW_JOB_DRAFT} from '../../services/drafts';
import {listJobs} from '../../services/jobList';
import Button from '../../shared/components/Button';
import IconButton from '../../shared/components/IconButton';
import {Pending} from '../../shared/components/PendingScreen';
import Screen, {contentStyle} from '../../shared/components/Screen';
import {useBusinessStore} from '../../store/businessStore';
import {useLoaded} from '../../store/useLoaded';
import JobCard from './components/JobCard';
import JobCounter from './components/JobCounter';
import JobFinder from './components/JobFinder';
import {NoJobsYet, NothingFound} from './components/NoJobs';
import UnfinishedJob from './components/UnfinishedJob';
import {useNewJob} from './useNewJob';

const EVERYTHING = {query: '', filter: 'all', limit: 20};

export default function JobsScreen({navigation}) {
  const {t} = useTranslation();
  const hasJobs = useBusinessStore(state => state.jobCount > 0);
  const [request, setRequest] = useState(EVERYTHING);
  const jobs = useLoaded(listJobs, request);
  const {data: typed} = useLoaded(loadDraft, NEW_JOB_DRAFT);
  const startJob = useNewJob();

  const find = change =>
    setRequest({...request, ...change, limit: EVERYTHING.limit});

  // Doubling keeps the reading linear, however far the list is scrolled.
  function showMore() {
    if (jobs.data?.length === request.limit) {
      setRequest({...request, limit: request.limit * 2});
    }
  }

  const open = useCallback(
    jobId => navigation.navigate('JobDetail', {jobId}),
    [navigation],
  );
  const renderCard = useCallback(
    ({item}) => <JobCard {...item} onOpen={open} />,
    [open],
  );

  function emptyState() {
    if (!hasJobs) {
      return <NoJobsYet onCreate={() => startJob()} />;
    }
    return jobs.data && !jobs.error ? (
      <NothingFound {...request} onClear={() => setRequest(EVERYTHING)} />
    ) : (
      <Pending {...jobs} />
    );
  }

  return (
    <Screen
      large
      fixed
      title={t('jobs.title')}
      actions={
        <>
          <JobCounter />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        hasJobs && (
          <Button
            icon={Plus}
            label={t('jobs.new')}
            onPress={() => startJob()}
          />
        )
      }>
      {hasJobs && <JobFinder {...request} onChange={find} />}
      <FlatList
        data={jobs.error ? [] : jobs.data}
        renderItem={renderCard}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={showMore}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          typed ? (
            <UnfinishedJob typed={typed} onContinue={() => startJob()} />
          ) : null
        }
        ListEmptyComponent={emptyState()}
      />
    </Screen>
  );
}
